// Cuts Inter down to Latin text, and Ionicons down to the icons that the app names.
import { copyFileSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import subsetFont from 'subset-font';

const WEIGHTS = { Regular: 400, Medium: 500, SemiBold: 600, Bold: 700 };
const ICON_SETS = '@expo/vector-icons/build/vendor/react-native-vector-icons';
const span = (first: number, last: number) =>
  String.fromCodePoint(...Array.from({ length: last - first + 1 }, (_, index) => first + index));
const LATIN = `${span(0x20, 0x7e)}${span(0xa0, 0x17f)}${span(0x300, 0x308)}${span(0x2010, 0x2026)}€−`;

const SUBSET_OPTIONS = {
  targetFormat: 'sfnt',
  keepFeatures: ['kern', 'mark', 'ccmp', 'tnum'],
} as const;

const readPackaged = (file: string) => readFileSync(require.resolve(file));

async function writeSubset(name: string, source: string, characters: string) {
  writeFileSync(
    `assets/fonts/${name}.ttf`,
    await subsetFont(readPackaged(source), characters, SUBSET_OPTIONS),
  );
}

function findUsedIcons() {
  const sources = ['app', 'screens', 'components'].flatMap((directory) =>
    readdirSync(directory, { recursive: true, encoding: 'utf8' })
      .filter((file) => /\.tsx?$/.test(file))
      .map((file) => `${directory}/${file}`),
  );
  const code = [...sources, 'assets/badges.json']
    .map((file) => readFileSync(file, 'utf8'))
    .join('');
  const glyphs: Record<string, number> = JSON.parse(
    String(readPackaged(`${ICON_SETS}/glyphmaps/Ionicons.json`)),
  );
  return Object.fromEntries(
    Object.entries(glyphs).filter(([name]) => new RegExp(`['"]${name}['"]`).test(code)),
  );
}

async function writeFonts() {
  for (const [name, weight] of Object.entries(WEIGHTS)) {
    await writeSubset(
      `Inter-${name}`,
      `@expo-google-fonts/inter/${weight}${name}/Inter_${weight}${name}.ttf`,
      LATIN,
    );
  }
  copyFileSync(
    require.resolve('@expo-google-fonts/inter/LICENSE_FONT'),
    'assets/fonts/Inter-LICENSE.txt',
  );

  const icons = findUsedIcons();
  writeFileSync('assets/fonts/Ionicons.json', `${JSON.stringify(icons, null, 2)}\n`);
  await writeSubset(
    'Ionicons',
    `${ICON_SETS}/Fonts/Ionicons.ttf`,
    String.fromCodePoint(...Object.values(icons)),
  );
}

void writeFonts();
