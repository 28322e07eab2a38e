import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button, space} from '@/components/ui';

const ANSWERS = ['accepted', 'tentative', 'declined'];

export default function AnswerButtons({status, onAnswer}) {
    const {t} = useTranslation('calendar');
    return (
        <View role="group" aria-label={t('invitation.yourAnswer')} style={styles.row}>
            {ANSWERS.map((answer) => (
                <Button
                    key={answer}
                    small
                    title={t(`answer.${answer}`)}
                    variant={answer === status ? 'filled' : 'tinted'}
                    destructive={answer === 'declined' && answer === status}
                    aria-pressed={answer === status}
                    accessibilityState={{selected: answer === status}}
                    onPress={() => onAnswer(answer)}
                    style={styles.button}
                />
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    row: {flexDirection: 'row', flexWrap: 'wrap', gap: space.sm},
    button: {flexGrow: 1, paddingHorizontal: space.sm},
});
