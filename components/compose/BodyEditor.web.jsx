import {Placeholder} from '@tiptap/extensions';
import {EditorContent, useEditor, useEditorState} from '@tiptap/react';
import StarterKit from '@tiptap/starter-kit';
import {useMemo} from 'react';
import {fonts, useColors} from '@/components/ui';
import {fileFrom} from '@/helpers/files/files';
import {editorCss, FORMATS} from './formats';

// As on phones. It has no images, so nothing that is pasted makes a request.
const KIT = StarterKit.configure({
    codeBlock: false,
    horizontalRule: false,
    trailingNode: false,
    link: {openOnClick: false, defaultProtocol: 'https'},
});

export function useBodyEditor({html, label, autoFocus, onChange, onFiles}) {
    const options = useMemo(() => {
        function takeFiles(_view, {clipboardData}) {
            // Office programs add a picture of the text that was copied.
            if (clipboardData.files.length === 0 || clipboardData.getData('text/plain')) return false;
            onFiles([...clipboardData.files].map(fileFrom));
            return true;
        }
        return {
            extensions: [KIT, Placeholder.configure({placeholder: label})],
            editorProps: {
                attributes: {role: 'textbox', 'aria-multiline': 'true', 'aria-label': label},
                handlePaste: takeFiles,
            },
        };
    }, [label, onFiles]);
    return useEditor({
        ...options,
        content: html,
        autofocus: autoFocus && 'end',
        onUpdate: ({editor}) => onChange(editor.getHTML()),
    });
}

export function useFormats(editor) {
    const selector = () => ({
        ...Object.fromEntries(FORMATS.map(({name}) => [name, editor.isActive(name)])),
        link: editor.getAttributes('link').href,
        canLink: true,
    });
    return useEditorState({editor, selector});
}

export const applyFormat = (editor, command) => editor.chain().focus()[command]().run();
export const setContent = (editor, html) => editor.commands.setContent(html);
export const focusEditor = (editor) => editor.commands.focus('end');

export function setLink(editor, href) {
    const link = editor.chain().focus().extendMarkRange('link');
    if (!href) return link.unsetLink().run();
    if (!editor.state.selection.empty || editor.isActive('link')) return link.setLink({href}).run();
    return link.insertContent({type: 'text', text: href, marks: [{type: 'link', attrs: {href}}]}).run();
}

export default function BodyEditor({editor, minHeight}) {
    return (
        <>
            <style>{editorCss(useColors(), {font: `1rem/1.5 ${fonts.regular}`, minHeight})}</style>
            <EditorContent editor={editor} />
        </>
    );
}
