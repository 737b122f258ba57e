/** Two opposite arrows that form an equals sign, in a 100 × 100 view box. */
export const LOGO_PATH = 'M23 37H76M63 24L76 37L68 45M77 63H24M37 76L24 63L32 55';
export const LOGO_STROKE_WIDTH = 9.5;
