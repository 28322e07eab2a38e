import DateTimePicker, {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Platform, StyleSheet} from 'react-native';
import {currentLocale, formatDate, formatDateTime, formatTime} from '@/helpers/format';
import {Dialog} from './Dialog';
import {FieldFrame, useFieldBox} from './FieldFrame';
import {Text} from './Text';
import {space} from './theme';
import {Touchable} from './Touchable';

const FORMATS = {date: formatDate, time: formatTime, datetime: formatDateTime};

// Android has one dialog for the day and another for the time.
function askOnAndroid({mode, value, minimumDate, onChange}) {
    DateTimePickerAndroid.open({
        mode: mode === 'time' ? 'time' : 'date',
        value,
        minimumDate,
        onValueChange: (_event, picked) =>
            mode === 'datetime' ? askOnAndroid({mode: 'time', value: picked, onChange}) : onChange(picked),
    });
}

export function DateTimeField({label, mode = 'datetime', value, onChange, minimumDate, error, hint, disabled, style}) {
    const {t} = useTranslation();
    const [turnedTo, setTurnedTo] = useState(null);
    const shown = value ? FORMATS[mode](value) : t('choose');
    const close = () => setTurnedTo(null);

    function open() {
        const start = value ?? new Date();
        if (Platform.OS === 'android') askOnAndroid({mode, value: start, minimumDate, onChange});
        else setTurnedTo(start);
    }

    function accept() {
        onChange(turnedTo);
        close();
    }

    return (
        <FieldFrame label={label} error={error} hint={hint} style={style}>
            <Touchable
                label={`${label}: ${shown}`}
                disabled={disabled}
                onPress={open}
                style={[useFieldBox({error}), styles.box]}
            >
                <Text color={value ? 'text' : 'muted'}>{shown}</Text>
            </Touchable>
            {turnedTo && (
                <Dialog
                    title={label}
                    onClose={close}
                    actions={[
                        {label: t('cancel'), onPress: close},
                        {label: t('done'), onPress: accept, primary: true},
                    ]}
                >
                    <DateTimePicker
                        display="spinner"
                        mode={mode}
                        locale={currentLocale()}
                        value={turnedTo}
                        minimumDate={minimumDate}
                        onValueChange={(_event, picked) => setTurnedTo(picked)}
                        style={styles.wheels}
                    />
                </Dialog>
            )}
        </FieldFrame>
    );
}

const styles = StyleSheet.create({
    box: {paddingHorizontal: space.md},
    wheels: {alignSelf: 'center'},
});
