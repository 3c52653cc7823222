import lazyEnglish from '@/assets/texts/en.json';
import homeEnglish from '@/assets/texts/home.en.json';
import homeItalian from '@/assets/texts/home.it.json';
import lazyItalian from '@/assets/texts/it.json';

export const en = { ...homeEnglish, ...lazyEnglish };
export const it = { ...homeItalian, ...lazyItalian };
