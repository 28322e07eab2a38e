// The one way to load the HTML libraries on demand. The bundler would put what two such ways share into its first file.
export {bodyHtml} from '@/common/html/body';
export {cleanHtml} from '@/common/html/clean';
export {bodyText, htmlToText, snippetOf} from '@/common/html/toText';
