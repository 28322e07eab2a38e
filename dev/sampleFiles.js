// Pictures and documents for the sample accounts, made in code.
import {crc32, deflateSync} from 'node:zlib';

const PNG_SIGNATURE = Buffer.from('89504e470d0a1a0a', 'hex');
const EIGHT_BIT_RGB = [8, 2, 0, 0, 0];

const uint32 = (number) => Buffer.from(number.toString(16).padStart(8, '0'), 'hex');
const mix = (from, to, share) =>
    from.map((channel, at) => channel + (to[at] - channel) * Math.min(Math.max(share, 0), 1));

function pngChunk(type, data) {
    const body = Buffer.concat([Buffer.from(type), data]);
    return Buffer.concat([uint32(data.length), body, uint32(crc32(body))]);
}

function png(width, height, colorAt) {
    const rowLength = 1 + 3 * width;
    const rows = Buffer.alloc(height * rowLength);
    for (let y = 0; y < height; y++) {
        for (let x = 0; x < width; x++) rows.set(colorAt(x, y), y * rowLength + 1 + 3 * x);
    }
    const header = Buffer.concat([uint32(width), uint32(height), Buffer.from(EIGHT_BIT_RGB)]);
    const chunks = [pngChunk('IHDR', header), pngChunk('IDAT', deflateSync(rows)), pngChunk('IEND', Buffer.alloc(0))];
    return Buffer.concat([PNG_SIGNATURE, ...chunks]);
}

/** A PNG of hills in haze. Colours are `[red, green, blue]`. */
export function landscape({sky = [255, 214, 170], land = [28, 52, 92], shift = 0} = {}) {
    return png(720, 480, (x, y) => {
        let color = mix(mix(sky, land, 0.35), sky, y / 260);
        color = mix(color, [255, 250, 235], 44 - Math.hypot(x - 480 + 90 * shift, y - 170));
        for (let hill = 1; hill <= 4; hill++) {
            const ridge = 160 + 62 * hill + 28 * Math.sin(x / 120 + 2 * hill + shift) + 9 * Math.sin(x / 41 + hill);
            if (y > ridge) color = mix(color, mix(sky, land, 0.12 + hill * 0.22), y - ridge);
        }
        return color;
    });
}

/** A PDF of one page, with a title and some lines of ASCII text without brackets. */
export function onePagePdf(title, lines = []) {
    const text = `BT /F 20 Tf 72 760 Td (${title}) Tj /F 12 Tf 22 TL T* ${lines.map((line) => `(${line}) '`).join(' ')} ET`;
    const objects = [
        '<< /Type /Catalog /Pages 2 0 R >>',
        '<< /Type /Pages /Kids [3 0 R] /Count 1 >>',
        '<< /Type /Page /Parent 2 0 R /MediaBox [0 0 595 842] /Contents 4 0 R /Resources << /Font << /F 5 0 R >> >> >>',
        `<< /Length ${text.length} >>\nstream\n${text}\nendstream`,
        '<< /Type /Font /Subtype /Type1 /BaseFont /Helvetica >>',
    ];
    let body = '%PDF-1.4\n';
    let table = `xref\n0 ${objects.length + 1}\n0000000000 65535 f \n`;
    for (const [at, object] of objects.entries()) {
        table += `${String(body.length).padStart(10, '0')} 00000 n \n`;
        body += `${at + 1} 0 obj\n${object}\nendobj\n`;
    }
    return Buffer.from(
        `${body}${table}trailer\n<< /Size ${objects.length + 1} /Root 1 0 R >>\nstartxref\n${body.length}\n%%EOF\n`,
    );
}
