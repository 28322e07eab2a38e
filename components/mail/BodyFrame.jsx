import {useMemo, useReducer, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {WebView} from 'react-native-webview';
import {frameDocument, WIDEST_DESIGN} from '@/common/html/frame';

// The page's policy forbids every script of its own; one that the app injects is exempt.
const FIT_AND_MEASURE = `
const main = document.querySelector('main');
function fit() {
    main.style.width = main.style.transform = '';
    if (main.scrollWidth > Math.max(main.clientWidth, ${WIDEST_DESIGN})) main.className = 'reflowed';
    const scale = Math.min(1, main.clientWidth / main.scrollWidth);
    if (scale < 1) Object.assign(main.style, {width: 100 / scale + '%', transform: 'scale(' + scale + ')'});
    window.ReactNativeWebView.postMessage(String(Math.ceil(main.getBoundingClientRect().height)));
}
new ResizeObserver(fit).observe(document.body);
true;`;

// With a narrower list the library would itself hand other addresses to the system.
const EVERY_ORIGIN = ['*'];
// A phone that is short of memory ends the web view's process and leaves it blank. A message may be the cause.
const MOST_REVIVALS = 5;

export default function BodyFrame({page, title, onLink}) {
    const [height, setHeight] = useState(80);
    const [generation, startAfresh] = useReducer((count) => count + 1, 0);
    const source = useMemo(() => ({html: frameDocument(page)}), [page]);

    function mayLoad({url}) {
        if (url !== 'about:blank') onLink(url);
        return url === 'about:blank';
    }

    // Android follows a link by itself when `mayLoad` has not answered within a quarter of a second.
    const keepToPage = ({url}) => /^https?:/i.test(url) && startAfresh();
    const revive = () => generation < MOST_REVIVALS && startAfresh();

    return (
        <View style={{height}}>
            <WebView
                key={generation}
                aria-label={title}
                source={source}
                originWhitelist={EVERY_ORIGIN}
                onShouldStartLoadWithRequest={mayLoad}
                onNavigationStateChange={keepToPage}
                onContentProcessDidTerminate={revive}
                onRenderProcessGone={revive}
                injectedJavaScript={FIT_AND_MEASURE}
                onMessage={({nativeEvent}) => setHeight(Number(nativeEvent.data) || height)}
                setSupportMultipleWindows={false}
                allowsLinkPreview={false}
                dataDetectorTypes={['none']}
                bounces={false}
                textZoom={100}
                incognito
                style={styles.clear}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    clear: {backgroundColor: 'transparent'},
});
