// Cuts Inter down to Latin text. Other scripts fall back to the system's font.
import { copyFileSync, readFileSync, writeFileSync } from 'node:fs';
import subsetFont from 'subset-font';

const WEIGHTS = { Regular: 400, Medium: 500, SemiBold: 600, Bold: 700 };
const span = (first: number, last: number) =>
  String.fromCodePoint(...Array.from({ length: last - first + 1 }, (_, index) => first + index));
const CHARACTERS = `${span(0x20, 0x7e)}${span(0xa0, 0x17f)}${span(0x300, 0x308)}${span(0x2010, 0x2026)}€−`;

async function writeFonts() {
  for (const [name, weight] of Object.entries(WEIGHTS)) {
    const source = require.resolve(
      `@expo-google-fonts/inter/${weight}${name}/Inter_${weight}${name}.ttf`,
    );
    writeFileSync(
      `assets/fonts/Inter-${name}.ttf`,
      await subsetFont(readFileSync(source), CHARACTERS, { targetFormat: 'sfnt' }),
    );
  }
  copyFileSync(
    require.resolve('@expo-google-fonts/inter/LICENSE_FONT'),
    'assets/fonts/Inter-LICENSE.txt',
  );
}

void writeFonts();
