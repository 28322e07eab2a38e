/** What both editors can do: each format's name in Tiptap, its command, and its flag in TenTap's state. */
export const FORMATS = [
    {name: 'bold', command: 'toggleBold', flag: 'isBoldActive'},
    {name: 'italic', command: 'toggleItalic', flag: 'isItalicActive'},
    {name: 'underline', command: 'toggleUnderline', flag: 'isUnderlineActive'},
    {name: 'bulletList', command: 'toggleBulletList', flag: 'isBulletListActive'},
    {name: 'orderedList', command: 'toggleOrderedList', flag: 'isOrderedListActive'},
    {name: 'blockquote', command: 'toggleBlockquote', flag: 'isBlockquoteActive'},
];

export const editorCss = ({text, muted, primary, accent, border}, {font, minHeight}) => `
    #root div .ProseMirror {
        box-sizing: border-box; min-height: ${minHeight}px; padding: 16px; outline: none;
        font: ${font}; color: ${text}; caret-color: ${accent}; overflow-wrap: anywhere;
    }
    .ProseMirror p { margin: 0; unicode-bidi: plaintext; }
    .ProseMirror ul, .ProseMirror ol { margin: 4px 0; padding-inline-start: 28px; }
    .ProseMirror a { color: ${primary}; }
    .ProseMirror blockquote { margin: 4px 0; padding-left: 12px; border-left: 2px solid ${border}; color: ${muted}; }
    .ProseMirror .is-editor-empty:first-child::before {
        content: attr(data-placeholder); float: left; height: 0; color: ${muted}; pointer-events: none;
    }`;
