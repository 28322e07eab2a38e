import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import {useStore} from 'zustand';
import {Banner, Chip, ProgressBar, SearchBar, space} from '@/components/ui';
import {encryptedIndexOf} from '@/helpers/mail/encrypted/encryptedIndex';
import {useLock} from '@/hooks/keys/useLock';
import {useAccount} from '@/hooks/useAccount';
import {placeName} from '../wording';

const SWITCHES = {unread: 'is:unread', attachment: 'has:attachment'};

/** @param {{text: string, everywhere: boolean}} search */
export default function MailSearch({ref, place, search, onChange}) {
    const {t} = useTranslation('mail');
    const words = search.text.split(/\s+/).filter(Boolean);
    const setText = (text) => onChange({...search, text});
    const toggle = (word) =>
        setText((words.includes(word) ? words.filter((other) => other !== word) : [...words, word]).join(' '));

    return (
        <View>
            <SearchBar
                ref={ref}
                value={search.text}
                onChange={setText}
                placeholder={t('searchMail')}
                style={styles.bar}
            />
            {words.length > 0 && (
                <>
                    <ScrollView
                        horizontal
                        showsHorizontalScrollIndicator={false}
                        keyboardShouldPersistTaps="always"
                        contentContainerStyle={styles.chips}
                    >
                        <Chip
                            label={t('searching.onlyHere', {name: placeName(place)})}
                            selected={!search.everywhere}
                            onPress={() => onChange({...search, everywhere: !search.everywhere})}
                            style={styles.chip}
                        />
                        {Object.entries(SWITCHES).map(([name, word]) => (
                            <Chip
                                key={name}
                                label={t(`searching.${name}`)}
                                selected={words.includes(word)}
                                onPress={() => toggle(word)}
                                style={styles.chip}
                            />
                        ))}
                    </ScrollView>
                    <EncryptedCoverage />
                </>
            )}
        </View>
    );
}

/** Says so while the results may lack encrypted mail. */
function EncryptedCoverage() {
    const {t} = useTranslation('mail');
    const {unlocked, requestUnlock} = useLock();
    const {done, total} = useStore(encryptedIndexOf(useAccount()).state);

    if (!unlocked) {
        const action = {label: t('searching.include'), onPress: requestUnlock};
        return <Banner tone="neutral" icon="lock-closed-outline" message={t('searching.locked')} action={action} />;
    }
    return (
        done < total && (
            <Banner tone="neutral" icon="lock-open-outline" message={t('searching.reading', {done, total})}>
                <ProgressBar value={done / total} />
            </Banner>
        )
    );
}

const styles = StyleSheet.create({
    bar: {marginHorizontal: space.lg, marginTop: space.xs, marginBottom: space.sm},
    chips: {paddingHorizontal: space.lg, paddingBottom: space.sm, gap: space.sm},
    chip: {flexShrink: 0, maxWidth: 240},
});
