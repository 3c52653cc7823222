import { expoExport } from '../../../scripts/expoExport';
import { PROMO_URL } from './addresses';

for (const project of ['.', 'dev']) {
  expoExport(project, 'dist/e2e', ['--platform', 'web'], { EXPO_PUBLIC_PROMO_URL: PROMO_URL });
}
