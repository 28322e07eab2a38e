import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {errorText} from '@/helpers/errorText';
import {formatNumber} from '@/helpers/format';
import {Banner} from './Banner';
import {Dialog} from './Dialog';
import {present} from './Presenter';
import {ProgressBar} from './ProgressBar';
import {Text} from './Text';
import {space} from './theme';

const MOST_LISTED = 100;

/**
 * Shows the progress of `upload({onProgress(share, note?), signal})`, then its report:
 * `{added, updated?, duplicates?, skipped: [{name, reason}], skippedCount?, warnings?: [{name, reason}]}`.
 * @returns the report, or undefined if the import failed or was stopped
 */
export const runImport = ({title, upload}) => present(ImportDialog, {title, upload});

function ImportDialog({title, upload, onDone}) {
    const {t} = useTranslation();
    const [attempt, setAttempt] = useState(1);
    const [{progress = 0, note, report, error}, setState] = useState({});

    useEffect(() => {
        const stopper = new AbortController();
        upload({
            signal: stopper.signal,
            onProgress: (progress, note) => setState((state) => ({...state, progress, note})),
        }).then(
            (report) => setState({report}),
            (error) => setState({error}),
        );
        return () => stopper.abort();
    }, [upload, attempt]);

    function retry() {
        setState({});
        setAttempt(attempt + 1);
    }
    const close = () => onDone(report);

    if (report) {
        return (
            <Dialog
                title={t('importing.finished')}
                onClose={close}
                actions={[{label: t('done'), onPress: close, primary: true}]}
            >
                <Report {...report} />
            </Dialog>
        );
    }
    if (error) {
        const actions = [
            {label: t('close'), onPress: close},
            {label: t('retry'), onPress: retry, primary: true},
        ];
        return (
            <Dialog
                title={t('importing.failed')}
                message={t('importing.safeToRepeat')}
                onClose={close}
                actions={actions}
            >
                <Banner rounded tone="error" message={errorText(error)} />
            </Dialog>
        );
    }
    const status = progress < 1 ? formatNumber(progress, {style: 'percent'}) : t('importing.finishing');
    return (
        <Dialog
            title={title}
            message={note ? `${status} · ${note}` : status}
            actions={[{label: t('cancel'), onPress: close}]}
        >
            <ProgressBar value={progress} label={title} />
        </Dialog>
    );
}

function Report({added, updated, duplicates, warnings = [], skipped = [], skippedCount = skipped.length}) {
    const {t} = useTranslation();
    return (
        <View tabIndex={0} style={styles.report}>
            <Banner rounded tone={added > 0 ? 'success' : 'info'} title={t('importing.added', {count: added})}>
                {updated > 0 && <Text variant="footnote">{t('importing.updated', {count: updated})}</Text>}
                {duplicates > 0 && <Text variant="footnote">{t('importing.duplicates', {count: duplicates})}</Text>}
            </Banner>
            <Problems title={t('importing.skipped', {count: skippedCount})} problems={skipped} count={skippedCount} />
            <Problems title={t('importing.warnings')} problems={warnings} count={warnings.length} />
        </View>
    );
}

function Problems({title, problems, count}) {
    const {t} = useTranslation();
    if (count === 0) return null;
    const listed = problems.slice(0, MOST_LISTED);
    return (
        <Banner rounded tone="warning" title={title}>
            {listed.map(({name, reason}, index) => (
                <Text key={index} variant="footnote">
                    {name ? t('importing.reason', {name, reason: errorText(reason)}) : errorText(reason)}
                </Text>
            ))}
            {count > listed.length && (
                <Text variant="footnote">{t('importing.more', {count: count - listed.length})}</Text>
            )}
        </Banner>
    );
}

const styles = StyleSheet.create({
    report: {gap: space.sm},
});
