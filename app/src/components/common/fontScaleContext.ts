import { createContext } from 'react';
import { MAX_FONT_SCALE } from '../../theme';

/** Limits the system font scale for every `Text` inside, including the labels of buttons. */
export const MaxFontScaleContext = createContext<number>(MAX_FONT_SCALE);
