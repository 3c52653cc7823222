import { StyleSheet } from 'react-native';
import { useT } from '@/components/core/appearance';
import { Emblem } from '@/components/core/Emblem';
import { Frame } from '@/components/core/Frame';
import { Gradient } from '@/components/core/Gradient';
import { InnerHeader } from '@/components/core/InnerHeader';
import { Notice } from '@/components/core/Notice';
import { Section } from '@/components/core/Section';
import { Text } from '@/components/core/Text';
import { PremiumCategories } from '@/components/premium/PremiumCategories';
import { RedeemForm } from '@/components/premium/RedeemForm';
import { StoreOffer } from '@/components/premium/StoreOffer';
import { sum } from '@/engine/stats';
import { CATEGORIES } from '@/lib/bank';
import type { ScreenProps } from '@/lib/navigation';
import { usePremium } from '@/store/profile';
import { space } from '@/theme';

const PAID = CATEGORIES.filter(({ free }) => !free);
const PAID_WORDS = sum(PAID.map(({ wordCount }) => wordCount));

export function PremiumScreen({ route }: ScreenProps<'Premium'>) {
  const t = useT();
  const premium = usePremium();
  const wanted =
    route.params && t('premium.includes', { category: t(`category.${route.params.categoryId}`) });
  return (
    <Frame header={<InnerHeader title={t('premium.title')} subtitle={wanted} />}>
      <Gradient name="deep" style={styles.pitch}>
        <Emblem icon="diamond" gradient="gold" size={64} round />
        <Text variant="figure" color="white" heading={2} centered>
          {t('premium.pitch', { categories: PAID.length, words: PAID_WORDS })}
        </Text>
        <Text variant="small" color="white" centered>
          {t('premium.terms')}
        </Text>
      </Gradient>
      {premium ? (
        <Notice
          tone="green"
          icon="checkmark-circle"
          title={t('home.premiumActive')}
          message={t('premium.activeHint')}
        />
      ) : (
        <>
          <StoreOffer />
          <RedeemForm />
        </>
      )}
      <Section title={t('premium.contents')}>
        <PremiumCategories categories={PAID} />
      </Section>
    </Frame>
  );
}

const styles = StyleSheet.create({
  pitch: { alignItems: 'center', gap: space.sm, padding: space.lg, borderRadius: 24 },
});
