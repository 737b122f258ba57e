/** Two opposite arrows that form an equals sign, in a 100 × 100 view box. */
export const LOGO_PATH = 'M23 40H77L62 25M77 60H23L38 75';
export const LOGO_STROKE_WIDTH = 9.5;
