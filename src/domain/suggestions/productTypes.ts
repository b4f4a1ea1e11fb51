import type { Inspection } from '../inspection/inspection';
import { normalizeSearchText } from '../text/searchText';

export interface ProductType {
  name: string;
  /** Finds the product type in a normalized inspection title. */
  titlePattern?: RegExp;
  /** The most common first. They carry no severity, which depends on the product and the buyer. */
  descriptions: readonly string[];
}

const ANY_PRODUCT: ProductType = {
  name: 'Any product',
  descriptions: [
    'Scratch',
    'Dirt or stain',
    'Dent',
    'Crack',
    'Wrong colour',
    'Wrong size',
    'Missing part',
    'Does not work',
    'Sharp edge or point',
    'Logo misprinted',
    'Mould',
    'Bad smell',
  ],
};

export const PRODUCT_TYPES: readonly ProductType[] = [
  ANY_PRODUCT,
  {
    name: 'Textiles',
    titlePattern:
      /\b(cotton|linen|wool|polyester|fabric|garment|shirt|dress|jacket|trouser|jean|hoodie|sock|towel|curtain|cushion|blanket)(e?s)?\b/,
    descriptions: [
      'Loose thread',
      'Open seam',
      'Skipped stitches',
      'Broken stitches',
      'Puckered seam',
      'Hole in fabric',
      'Oil stain',
      'Shade variation',
      'Snag or pulled yarn',
      'Pilling',
      'Pattern not matched',
      'Uneven hem',
      'Loose button',
      'Zip does not run',
      'Wrong care label',
      'Needle left in product',
    ],
  },
  {
    name: 'Ceramics and glass',
    titlePattern:
      /\b(ceramic|stoneware|porcelain|earthenware|glass|glassware|mug|plate|bowl|vase|tile|teapot)(e?s)?\b/,
    descriptions: [
      'Chip on rim',
      'Crack in body',
      'Pinholes in glaze',
      'Dark spots',
      'Bare patch in glaze',
      'Glaze run',
      'Crazed glaze',
      'Bubbles in glass',
      'Rough base',
      'Warped shape',
      'Rocks on its base',
      'Handle crooked',
      'Decal damaged',
      'Lid does not fit',
      'Leaks',
    ],
  },
  {
    name: 'Electronics',
    titlePattern:
      /\b(led|usb|electric|electronic|bluetooth|wireless|lamp|charger|speaker|headphone|earbud|cable|kettle|fan)s?\b/,
    descriptions: [
      'Does not power on',
      'Does not charge',
      'Button does not respond',
      'Light flickers',
      'Dead pixels',
      'Scratch on screen',
      'Distorted sound',
      'Loose connector',
      'Gap in housing',
      'Rattle inside',
      'Damaged cable',
      'Exposed wire',
      'Overheats',
      'Fails hi-pot test',
      'Wrong plug',
      'Rating label missing',
    ],
  },
  {
    name: 'Furniture',
    titlePattern:
      /\b(furniture|wood|wooden|bamboo|oak|chair|table|desk|sofa|cabinet|shelf|shelves|stool|bench)(e?s)?\b/,
    descriptions: [
      'Wobbles',
      'Loose joint',
      'Gap at joint',
      'Split in wood',
      'Splinter',
      'Dead knot',
      'Veneer lifting',
      'Glue marks',
      'Uneven finish',
      'Warped panel',
      'Holes do not line up',
      'Drawer sticks',
      'Fittings missing',
      'Torn upholstery',
      'Insect damage',
    ],
  },
  {
    name: 'Plastics and metal',
    titlePattern:
      /\b(plastic|silicone|acrylic|metal|steel|aluminium|aluminum|brass|iron|cutlery|toy)s?\b/,
    descriptions: [
      'Flash',
      'Burr',
      'Sink mark',
      'Flow mark',
      'Short shot',
      'Black specks',
      'Stress whitening',
      'Deformed part',
      'Rust',
      'Paint peeling',
      'Paint run',
      'Uneven plating',
      'Poor weld',
      'Stripped thread',
      'Loose screw or rivet',
    ],
  },
  {
    name: 'Packaging',
    titlePattern: /\b(packaging|carton|box|pouch)(e?s)?\b/,
    descriptions: [
      'Carton crushed',
      'Carton damp',
      'Retail box damaged',
      'Box print blurred',
      'Barcode does not scan',
      'Wrong barcode',
      'Label missing',
      'Label crooked',
      'Wrong shipping mark',
      'Wrong quantity in carton',
      'Polybag not sealed',
      'No suffocation warning',
      'Manual missing',
      'Desiccant missing',
    ],
  },
];

/** Guesses from the title, then from the built-in descriptions that are already logged. */
export function guessProductType({
  title,
  defects,
}: Pick<Inspection, 'title' | 'defects'>): ProductType {
  const loggedDescriptions = new Set(defects.map(({ description }) => description));
  const searchTitle = normalizeSearchText(title);
  return (
    PRODUCT_TYPES.find(({ titlePattern }) => titlePattern?.test(searchTitle)) ??
    PRODUCT_TYPES.find(
      (productType) =>
        productType !== ANY_PRODUCT &&
        productType.descriptions.some((description) => loggedDescriptions.has(description)),
    ) ??
    ANY_PRODUCT
  );
}
