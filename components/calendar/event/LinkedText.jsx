import {openURL} from 'expo-linking';
import {tokenize} from 'linkifyjs';
import {Platform, StyleSheet} from 'react-native';
import {htmlToText} from '@/common/html/toText';
import {showError, Text} from '@/components/ui';

// Google writes formatted descriptions as HTML, mixed with plain line breaks.
const MARKUP = /<(br ?\/?|\/(a|b|i|u|p|li|span|div))>/i;
const asPlainText = (text) => (MARKUP.test(text) ? htmlToText(text.replaceAll('\n', '<br>')) : text);

const linkTo = (url) =>
    Platform.select({
        web: {href: url, hrefAttrs: {target: '_blank', rel: 'noopener noreferrer'}},
        default: {role: 'link', onPress: () => openURL(url).catch(showError)},
    });

/** A description or location whose web addresses, such as that of a video call, can be opened. */
export default function LinkedText({text, style}) {
    const pieces = tokenize(asPlainText(text)).map((token, place) =>
        token.isLink && /^https?:\/\//i.test(token) ? (
            <Text key={place} color="primary" style={styles.link} {...linkTo(String(token))}>
                {String(token)}
            </Text>
        ) : (
            String(token)
        ),
    );
    return (
        <Text selectable style={style}>
            {pieces}
        </Text>
    );
}

const styles = StyleSheet.create({
    link: {textDecorationLine: 'underline'},
});
