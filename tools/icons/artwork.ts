const CHARCOAL = '#151718';
const GLOW = '#2E4534';
const MINT = '#8DC28A';
const LIGHT_MINT = '#C2EBBB';
const WHITE = '#FFFFFF';

/** Wrist, shoulder, hip, knee and ankle of a squat, in a 100 × 100 coordinate system. */
const JOINTS = [
  [74, 40],
  [47, 40],
  [29, 62],
  [58, 62],
  [46, 81],
];

const VIEWFINDER_CORNER = 'M6 27V20A14 14 0 0 1 20 6H27';

/** Returns SVG elements for the logo: a squatting pose skeleton inside viewfinder corners. */
function drawLogo(figurePaint: string): string {
  const corners = [0, 90, 180, 270].map(
    degrees => `<path d="${VIEWFINDER_CORNER}" transform="rotate(${degrees} 50 50)"/>`,
  );
  const jointHoles = JOINTS.map(([x, y]) => `<circle cx="${x}" cy="${y}" r="2.3"/>`);
  return `
    <linearGradient id="mint" gradientUnits="userSpaceOnUse" x1="40" y1="10" x2="55" y2="75">
      <stop offset="0" stop-color="${LIGHT_MINT}"/>
      <stop offset="1" stop-color="${MINT}"/>
    </linearGradient>
    <mask id="joints" maskUnits="userSpaceOnUse" x="0" y="0" width="100" height="100">
      <rect width="100" height="100" fill="${WHITE}"/>${jointHoles.join('')}
    </mask>
    <g fill="none" stroke-linecap="round" stroke-linejoin="round">
      <g stroke="${WHITE}" stroke-width="6">${corners.join('')}</g>
      <polyline points="${JOINTS.join(' ')}" stroke="${figurePaint}" stroke-width="11.5"
        mask="url(#joints)"/>
    </g>
    <circle cx="54" cy="22.5" r="8.5" fill="${figurePaint}"/>`;
}

/** Returns an SVG document in which `logo` is centered and spans `logoFraction` of each side. */
function composeDocument(background: string, logo: string, logoFraction: number): string {
  const offset = 50 * (1 - logoFraction);
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100">
    ${background}<g transform="translate(${offset} ${offset}) scale(${logoFraction})">${logo}</g>
  </svg>`;
}

const COLOR_LOGO = drawLogo('url(#mint)');
const BACKGROUND = `
  <radialGradient id="glow" cx="0.25" cy="0.1" r="0.85">
    <stop offset="0" stop-color="${GLOW}"/>
    <stop offset="1" stop-color="${CHARCOAL}"/>
  </radialGradient>
  <rect width="100" height="100" fill="url(#glow)"/>`;

/** Keeps the viewfinder corners inside the 66 dp safe circle of a 108 dp adaptive icon layer. */
const ADAPTIVE_LOGO_FRACTION = 0.47;

export const SPLASH_LOGO_SIZE_DP = 128;
export const ANDROID_SPLASH_SIZE_DP = 288;

export const ARTWORK = {
  appIcon: composeDocument(BACKGROUND, COLOR_LOGO, 0.76),
  adaptiveBackground: composeDocument(BACKGROUND, '', 1),
  adaptiveForeground: composeDocument('', COLOR_LOGO, ADAPTIVE_LOGO_FRACTION),
  adaptiveMonochrome: composeDocument('', drawLogo(WHITE), ADAPTIVE_LOGO_FRACTION),
  logo: composeDocument('', COLOR_LOGO, 1),
  androidSplash: composeDocument('', COLOR_LOGO, SPLASH_LOGO_SIZE_DP / ANDROID_SPLASH_SIZE_DP),
};
