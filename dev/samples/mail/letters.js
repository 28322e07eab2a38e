// Oldest first. A letter without `from` is the mailbox's own.
import {onePagePdf} from '../../sampleFiles.js';

const person = (name, address) => ({name, address});
const ana = person('Ana Ferreira', 'ana@marealta.example');
const callum = person('Callum Reid', 'callum@reidprint.example');
const eleanor = person('Eleanor Whitfield', 'eleanor@whitfield.example');
const farah = person('Farah Haddad', 'farah@northlight.example');
const marcus = person('Marcus Bell', 'marcus@tidalcoffee.example');

const pdf = (title, ...lines) => ({
    name: `${title}.pdf`,
    mime: 'application/pdf',
    bytes: Buffer.from(onePagePdf(title, lines)),
});

const NEWSLETTER = `
<table width="600" align="center" cellpadding="24" style="background:#fbf7ef;font-family:Georgia,serif;color:#2b2620">
<tr><td style="background:#1f3a4d;color:#fbf7ef;font-size:28px">Counterform</td></tr>
<tr><td><img src="https://counterform.example/enamel.jpg" width="552" alt="A wall of enamel street signs">
<h2>Why enamel signs age so well</h2>
<p>Glass fused to steel keeps its colour for a century. We visited the last workshop on the coast that still cuts its
stencils by hand, and came back with burnt fingers and a new respect for the letter R.</p>
<p><a href="https://counterform.example/enamel">Read the story</a></p>
<h3>Also this week</h3><ul><li>Numerals for timetables</li><li>A short defence of the ampersand</li></ul>
</td></tr></table>`;

export const LETTERS = [
    {
        hoursAgo: 900,
        folder: 'receipts',
        from: person('Tidal Coffee', 'orders@tidalcoffee.example'),
        subject: 'Your receipt for order 2281',
        text: 'Harbour blend, 1 kg: £24.00\nFilter papers: £4.50\n\nPaid by card. Thank you!',
    },
    {
        hoursAgo: 610,
        folder: 'archive',
        from: person('Daniel Reyes', 'dan@reyes.example'),
        subject: 'The ladder',
        text: 'Your ladder is back in the shed, one paint stain richer. Thank you again.\n\nDan',
    },
    {
        hoursAgo: 400,
        folder: 'ferry',
        from: ana,
        labels: ['Clients'],
        subject: 'Survey of Terminal 2',
        text: 'Ada,\n\nHere is every sign that stands today. Eleven of them point to a café that closed years ago.\n\nAna',
        attachments: [pdf('Sign survey', '64 signs, 9 typefaces')],
    },
    {
        hoursAgo: 230,
        from: person('Hana Sato', 'hana@sato.example'),
        subject: '京都の活版印刷所',
        text: '先週、京都の小さな活版印刷所を見学しました。春に来たら一緒に行きましょう。\n\nはな',
    },
    {
        hoursAgo: 170,
        from: person('Greta Müller', 'greta@papierwerk.example'),
        subject: 'Papiermuster sind unterwegs',
        text: 'Liebe Ada,\n\ndie Muster in 120 und 300 Gramm sind heute in die Post gegangen.\n\nViele Grüße\nGreta',
    },
    {
        hoursAgo: 122,
        from: person('Northern Rail Link', 'tickets@raillink.example'),
        labels: ['Travel'],
        starred: true,
        subject: 'Your tickets to Edinburgh',
        text: 'Coach C, seat 42, by the window. The train leaves at 08:34 from platform 3.',
        attachments: [pdf('Tickets', 'Coach C, seat 42')],
    },
    {
        hoursAgo: 75,
        from: person('Priya Nair', 'priya@ledgerly.example'),
        labels: ['Invoices'],
        subject: 'Quarterly figures are ready',
        text: 'Hi Ada,\n\nA good quarter. Two invoices are still open, both less than a month old. Could you sign page two by Friday?\n\nPriya',
        attachments: [pdf('Quarterly accounts', 'Harbour Studio')],
    },
    {
        hoursAgo: 52,
        from: farah,
        labels: ['Clients'],
        subject: 'Cover for The Salt Road',
        text: 'Dear Ada,\n\nThe author has seen all three covers and keeps coming back to the blue one. Could the title be a little larger?\n\nFarah',
    },
    {
        hoursAgo: 49,
        folder: 'sent',
        to: farah,
        subject: 'Cover for The Salt Road',
        text: 'Dear Farah,\n\nBlue was my favourite too. The title is now a fifth larger, and the gull has moved out of its way.\n\nAda',
        attachments: [pdf('The Salt Road, cover 4')],
    },
    {
        hoursAgo: 30,
        from: person('Counterform', 'letters@counterform.example'),
        subject: 'Why enamel signs age so well',
        html: NEWSLETTER,
        headers: {'List-Id': 'Counterform <weekly.counterform.example>'},
    },
    {
        hoursAgo: 26,
        from: eleanor,
        labels: ['Family'],
        subject: 'Sunday lunch',
        text: 'One o’clock, and bring nothing but yourself. Oliver is threatening to make a trifle.\n\nLove, Eleanor',
    },
    {
        hoursAgo: 21,
        from: marcus,
        labels: ['Clients'],
        subject: 'The new cups are in',
        text: 'They look even better than the mock-up. Three customers have asked to keep theirs. Come by, the coffee is on us.\n\nMarcus',
    },
    {
        hoursAgo: 4.2,
        unread: true,
        from: callum,
        labels: ['Invoices'],
        subject: 'Invoice 1047 and Wednesday’s press check',
        text: 'Morning Ada,\n\nThe invoice for the posters is attached. We go on press at half past one, if you want to see the orange before it dries.\n\nCallum',
        attachments: [pdf('Invoice 1047', '500 posters, two colours')],
    },
    {
        hoursAgo: 1.6,
        unread: true,
        starred: true,
        from: farah,
        labels: ['Clients'],
        subject: 'Cover for The Salt Road',
        text: 'That is the one. It goes to the printer on Monday, and the first copy is yours.\n\nFarah\n\nAda Lindqvist wrote:\n> Blue was my favourite too. The title is now a fifth larger, and the gull has moved out of its way.',
    },
    {
        hoursAgo: 0.4,
        unread: true,
        from: ana,
        subject: 'Workshop on Thursday',
        text: 'Hello Ada,\n\nEight of the deck crew can come. They know better than anyone where passengers get lost. Do you need a projector, or just a long wall?\n\nAna',
    },
];

export const STUDIO_LETTERS = [
    {
        hoursAgo: 96,
        from: person('Iris Tan', 'iris@artschool.example'),
        subject: 'Summer placement',
        text: 'Hello,\n\nI am in my second year of graphic design and would love to spend July with you.\n\nIris',
    },
    {
        hoursAgo: 3,
        unread: true,
        from: person('Tom Hale', 'tom@lockkeepers.example'),
        subject: 'A sign for our bakery',
        text: 'We open in May, in the old lock keeper’s cottage. Could you quote for a hanging sign and paper bags?\n\nTom',
    },
];
