import {useQuery} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import {Banner, Button, Icon, ListRow, QueryState, Screen, Section} from '@/components/ui';
import {IN_MEMORY} from '@/helpers/accounts/queryClient';
import {run} from '@/helpers/crypto/engine';

const MARKS = {passed: {name: 'checkmark-circle', color: 'success'}, failed: {name: 'close-circle', color: 'error'}};

export default function EncryptionCheckScreen() {
    const {t} = useTranslation('keys');
    const query = useQuery({
        queryKey: ['encryptionCheck'],
        queryFn: () => run('checkEncryption'),
        ...IN_MEMORY,
        gcTime: 0,
    });
    return (
        <Screen scroll title={t('check.title')}>
            <QueryState query={query} loadingLabel={t('check.running')}>
                {(results) => <Results results={results} onRepeat={() => query.refetch()} />}
            </QueryState>
        </Screen>
    );
}

function Results({results, onRepeat}) {
    const {t} = useTranslation('keys');
    const outcomeOf = (checks) => (checks.every(({passed}) => passed) ? 'passed' : 'failed');
    const overall = outcomeOf(results);

    return (
        <>
            <Banner
                rounded
                tone={MARKS[overall].color}
                title={t(`check.${overall}.title`)}
                message={t(`check.${overall}.message`)}
            />
            <Section>
                {results.map((result) => {
                    const outcome = outcomeOf([result]);
                    const mark = <Icon {...MARKS[outcome]} label={t(`check.${outcome}.mark`)} />;
                    return (
                        <ListRow
                            key={result.name}
                            title={t(`check.names.${result.name}`)}
                            subtitle={result.reason}
                            mark={mark}
                        />
                    );
                })}
            </Section>
            <Button variant="tinted" title={t('check.again')} onPress={onRepeat} />
        </>
    );
}
