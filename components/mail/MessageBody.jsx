import {openURL} from 'expo-linking';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {forDarkSurface} from '@/common/html/dark';
import {framePage} from '@/common/html/frame';
import {useColors, useFontScale} from '@/components/ui';
import {holdShared} from '@/helpers/compose/shared';
import {reportFailure} from '@/helpers/notices';
import {useAccount} from '@/hooks/useAccount';
import BodyFrame from './BodyFrame';
import {compose} from './navigation';

/**
 * Cleaned HTML, as tall as its content and no wider than the screen.
 * @param {Record<string, string>} [props.images] `data:` addresses by Content-ID
 */
export default function MessageBody({html, images, allowRemote, foldsQuotes}) {
    const {t} = useTranslation('mail');
    const account = useAccount();
    const colors = useColors();
    const fontScale = useFontScale();
    const quoteLabel = foldsQuotes ? t('quotedText') : undefined;
    const page = useMemo(() => {
        const look = {
            colors: {...colors, link: colors.primary},
            recolor: colors.isDark && forDarkSurface,
            fontSize: 16 * fontScale,
        };
        return framePage(html, {images, allowRemote, quoteLabel, fitted: true, ...look});
    }, [html, images, allowRemote, quoteLabel, colors, fontScale]);

    function follow(address) {
        if (/^mailto:/i.test(address)) compose(account, {shared: holdShared({mailto: address})});
        else if (/^(https?|tel):/i.test(address)) reportFailure(() => openURL(address));
    }

    return <BodyFrame page={page} title={t('messageText')} onLink={follow} />;
}
