import { ANALYST_REMINDER } from '@/domain/counting/resultText';

/** A test holds this equal to the version in package.json. */
export const APP_VERSION = '1.0.0';

type AboutSection = { title: string; items: { term: string; text: string }[] };

export const ABOUT_SECTIONS: AboutSection[] = [
  {
    title: 'The rule in brief',
    items: [
      {
        term: 'Based on ISO 7218',
        text: 'The result is the weighted mean of the first countable dilution and the next, to two significant figures. Spreaders are left out, and a TNTC plate is over range.',
      },
      {
        term: 'Outside the limits',
        text: 'When one dilution is over range and the next is under, the confidence limits decide. Low counts give an estimate, and no colonies give “less than”. If nothing can be reported, repeat the test.',
      },
      { term: 'Before release', text: ANALYST_REMINDER },
    ],
  },
  {
    title: 'Your data',
    items: [
      {
        term: 'It stays on this phone',
        text: 'Tenfold has no account and makes no network connection. Samples, photos and counts leave only when you share them.',
      },
      {
        term: 'It is not backed up',
        text: 'Nothing goes into cloud backups. If the phone is lost or replaced, or the app is removed, the records go with it. Export or share what you need to keep.',
      },
    ],
  },
  {
    title: 'Licences',
    items: [
      {
        term: 'Training photos for Find colonies',
        text: 'Makrai et al., “Annotated dataset for deep-learning-based bacterial colony detection”, Scientific Data 10, 497 (2023). CC BY 4.0; resized, with boxes converted to circles.',
      },
      { term: 'SIL Open Font License 1.1', text: 'Inter' },
      { term: 'ISC', text: 'Lucide icons' },
      { term: 'BSD 3-Clause', text: 'Skia' },
      { term: 'Apache 2.0', text: 'LiteRT' },
      {
        term: 'MIT',
        text: 'React, React Native, React Navigation, Redux Toolkit, Zod, date-fns, Papa Parse, uuid, and the React Native libraries for storage, files, photos, permissions, sharing, gestures, animation, drawing, sliders, haptics and inference.',
      },
    ],
  },
];
