// How search cuts text into words, on the server and in the device's index of encrypted mail.

// Longer words are compared by their beginning.
const WORD_LENGTH = 32;

const ACCENTS = /[\u0300-\u036f\u0591-\u05bd\u064b-\u065f]|\p{Default_Ignorable_Code_Point}/gu;
// Letters that Unicode does not take apart into a base and an accent.
const PLAIN_LETTERS = {ß: 'ss', æ: 'ae', œ: 'oe', ø: 'o', ł: 'l', đ: 'd', ð: 'd', þ: 'th', ı: 'i', ς: 'σ'};
const SPECIAL_LETTER = new RegExp(`[${Object.keys(PLAIN_LETTERS).join('')}]`, 'g');

// Thai, kana, Han and Hangul, where spaces do not set words apart.
const UNSPACED = String.raw`\u0e01-\u0e4e\u3005\u3041-\u309f\u30a1-\u30fa\u30fc\u3400-\u9fff\uac00-\ud7a3\u{20000}-\u{3134f}`;
const UNSPACED_RUN = new RegExp(`[${UNSPACED}]+`, 'gu');
// With two, 東京都 would be found in any text that has both 東京 and 京都.
const PIECE_LENGTH = 3;
const WORD = /[\p{L}\p{N}\p{M}]+|\p{Extended_Pictographic}/gu;
const NOT_ASCII = /[\u0080-\uffff]/;

/** Text without capitals and accents, and with full-width forms as the usual ones. */
export function foldText(text) {
    if (!NOT_ASCII.test(text)) return text.toLowerCase();
    return text
        .normalize('NFKD')
        .toLowerCase()
        .replace(ACCENTS, '')
        .replace(SPECIAL_LETTER, (letter) => PLAIN_LETTERS[letter])
        .normalize('NFC');
}

const shorten = (word) =>
    word.length > WORD_LENGTH ? [...word.slice(0, 2 * WORD_LENGTH)].slice(0, WORD_LENGTH).join('') : word;

/**
 * The distinct folded words of a text. Text without spaces gives each character together with the next two, so
 * that any piece of it is found by matching the beginnings of words.
 */
export function wordsOf(text) {
    const words = new Set();
    const spaced = foldText(text).replace(UNSPACED_RUN, (run) => {
        [...run].forEach((_, index, characters) => words.add(characters.slice(index, index + PIECE_LENGTH).join('')));
        return ' ';
    });
    for (const word of spaced.match(WORD) ?? []) words.add(shorten(word));
    return [...words];
}
