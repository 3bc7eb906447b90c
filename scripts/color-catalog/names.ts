const MAX_NAME_LENGTH = 24;
const MAX_WORD_COUNT = 3;

const EXCLUDED_WORDS = new Set(
  [
    // Peoples, faiths, skin and empire.
    'Chinese Colonial Congo Flesh Guinea Hathi Hessian Indian Japan Kaiser Mikado Nigrosin Orient Oriental',
    'Cossack Puritan Quaker Russian',
    // Anatomy and other poor associations for a wall.
    "Bone Buffy Burn Dragon's Hair Invisible Liver Livid Mummy Onion Ox Shrimp Snuff Sooty",
    // Dye chemistry.
    'Acetin Alizarine Aniline Anthracene Antimony Barium Baryta Benzo Benzol Diamin Diamine Eosine Ethyl',
    'Haematoxylin Indulin Litho Martius Massicot Methyl Naphthalene Neropalin Phenyl Rhodamine Rocellin',
    'Rosolane Strontian Sulphate Sulphine Xanthine',
    // Naturalists' Latin.
    'Avellaneous Chaetura Cinereous Ferruginous Fuscous Gnaphalium Olivaceous Testaceous Violaceous',
    // Names that are saturated or wrong for their hex value.
    'Brilliant Neutral Spectrum Strong Vivid',
  ].flatMap((line) => line.split(' ')),
);

const REPLACEMENT_BY_WORD: Record<string, string> = {
  Blackish: 'Midnight',
  Drab: 'Taupe',
  Dull: 'Muted',
  Glaucous: 'Celadon',
  Moderate: 'Mid',
  Mouse: 'Pebble',
  Ocher: 'Ochre',
  Ochraceous: 'Ochre',
  Pallid: 'Misty',
  Plumbeous: 'Pewter',
  Vinaceous: 'Rosewood',
  Wistaria: 'Wisteria',
};

/** Returns `sourceName` in present-day American English, or null if it does not suit a paint. */
export function modernizeName(sourceName: string): string | null {
  const words = sourceName.replace(/,.*| \d$| Color$/, '').split(/[ -]/);
  if (words.some((word) => EXCLUDED_WORDS.has(word) || !/^[A-Za-z']+$/.test(word))) return null;
  const name = words
    .map((word) => REPLACEMENT_BY_WORD[word] ?? word[0].toUpperCase() + word.slice(1))
    .join(' ');
  return words.length <= MAX_WORD_COUNT && name.length <= MAX_NAME_LENGTH ? name : null;
}
