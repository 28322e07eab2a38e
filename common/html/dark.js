import tinycolor from 'tinycolor2';
import {MARKUP} from './escape.js';

const BACKGROUND = /([";{]background(?:-color|-image)?:| bgcolor=")((?:&\w+;|[^;"}!])*)/g;
const TEXT_COLOR = /([";{]color:| color=")([^;"}!]*)/g;
const NO_COLOR = /^(none|transparent|inherit|initial|unset|currentcolor)?$/i;

function isPaper(value) {
    const color = tinycolor(value);
    return NO_COLOR.test(value.trim()) || (color.isValid() && (color.getAlpha() === 0 || color.getBrightness() > 250));
}

/** Keeps the hue, so that "my answers are in red" stays true. */
function readableOn(surface, value) {
    const color = tinycolor(value);
    if (!color.isValid()) return 'inherit';
    const {l: lightness, ...hue} = color.toHsl();
    const light = tinycolor({...hue, l: Math.max(lightness, 1 - lightness)});
    for (let step = 0; step < 10 && !tinycolor.isReadable(light, surface); step++) light.lighten(5);
    return color.getAlpha() === 0 ? value : light.toHexString();
}

/**
 * Cleaned HTML recoloured for a dark `surface`.
 * @returns {string | null} null for mail with backgrounds of its own, which is readable only as it was designed
 */
export function forDarkSurface(html, surface) {
    let designed = false;
    const recoloured = html.replace(MARKUP, (markup) =>
        markup
            .replace(BACKGROUND, (_, name, value) => {
                designed ||= !isPaper(value);
                return name.endsWith(':') ? `${name}initial` : name;
            })
            .replace(TEXT_COLOR, (whole, name, value) => (designed ? whole : name + readableOn(surface, value))),
    );
    return designed ? null : recoloured;
}
