import { useRef } from 'react';
import { StatusBar, View } from 'react-native';
import { Dropdown, type IDropdownRef } from 'react-native-element-dropdown';
import { themedStyles, useT } from '@/components/core/appearance';
import { Icon } from '@/components/core/Icon';
import { layout } from '@/components/core/layout';
import { Tappable } from '@/components/core/Tappable';
import { Text } from '@/components/core/Text';
import { CATEGORY_IDS, type CategoryId } from '@/engine/word';
import { makeInert, nameEnclosingDialog } from '@/lib/foreignViews';
import { radius, space, TAP_TARGET } from '@/theme';

export type CategoryScope = CategoryId | 'all';

const ROW_HEIGHT = 48;
const SCOPES: CategoryScope[] = ['all', ...CATEGORY_IDS];

interface Props {
  value: CategoryScope;
  onChange: (scope: CategoryScope) => void;
}

export function CategoryFilter({ value, onChange }: Props) {
  const t = useT();
  const styles = useStyles();
  const dropdown = useRef<IDropdownRef>(null);
  const nameOf = (scope: CategoryScope) => t(`category.${scope}`);

  return (
    <View>
      {/* The library's own button has no role, so it only anchors the list and ours opens it. */}
      <View ref={makeInert} aria-hidden style={styles.anchor}>
        <Dropdown
          ref={dropdown}
          data={SCOPES.map((scope) => ({ scope, name: nameOf(scope) }))}
          valueField="scope"
          labelField="name"
          value={value}
          onChange={({ scope }) => onChange(scope)}
          autoScroll={false}
          inverted={false}
          // A partly visible row shows that the list scrolls.
          maxHeight={7.5 * ROW_HEIGHT}
          renderRightIcon={() => null}
          style={styles.filter}
          containerStyle={styles.list}
          activeColor={styles.chosen.backgroundColor}
          renderItem={({ name }, chosen) => (
            <View
              ref={(row) => nameEnclosingDialog(row, t('dictionary.filter'))}
              style={[layout.row, styles.row]}
            >
              <Text style={layout.fill}>{name}</Text>
              {chosen && <Icon name="checkmark" color="green" />}
            </View>
          )}
        />
      </View>
      <Tappable
        label={`${t('dictionary.filter')}: ${nameOf(value)}`}
        onPress={() => dropdown.current?.open()}
        style={[layout.row, styles.filter]}
      >
        <Icon name="funnel-outline" size={18} color="muted" />
        <Text variant="small" weight="semibold" style={layout.fill}>
          {nameOf(value)}
        </Text>
        <Icon name="chevron-down" size={18} color="muted" />
      </Tappable>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  anchor: { position: 'absolute', left: 0, right: 0, bottom: 0, opacity: 0 },
  filter: {
    minHeight: TAP_TARGET,
    paddingHorizontal: space.gutter,
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  list: {
    // The library adds Android's status bar height, which edge-to-edge coordinates already include.
    top: -(StatusBar.currentHeight ?? 0),
    overflow: 'hidden',
    borderRadius: radius.field,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  chosen: { backgroundColor: colors.brandTint },
  row: { minHeight: ROW_HEIGHT, paddingHorizontal: space.gutter },
}));
