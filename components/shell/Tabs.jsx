import Ionicons from '@expo/vector-icons/Ionicons';
import {NativeTabs} from 'expo-router/unstable-native-tabs';
import {useTranslation} from 'react-i18next';
import {Platform} from 'react-native';
import {useColors, useWide} from '@/components/ui';
import {SafeEdges} from '@/components/ui/Screen';
import {TABS} from './navigation';

const {Trigger} = NativeTabs;
// On Android the tabs end a screen above their bar, yet its safe area still counts the system's bar below them.
const EDGES = Platform.select({android: ['top', 'left', 'right']});

export default function Tabs() {
    const {t} = useTranslation();
    const colors = useColors();
    return (
        <SafeEdges value={EDGES}>
            <NativeTabs
                hidden={useWide()}
                tintColor={colors.primary}
                indicatorColor={colors.primarySoft}
                backgroundColor={Platform.select({android: colors.surface})}
                labelVisibilityMode="labeled"
            >
                {TABS.map(({name, icon, sf}) => (
                    // On iOS a screen's safe area already leaves room for the bar.
                    <Trigger key={name} name={name} disableAutomaticContentInsets={Platform.OS === 'ios'}>
                        <Trigger.Label>{t(`tabs.${name}`)}</Trigger.Label>
                        <Trigger.Icon sf={sf} src={<Trigger.VectorIcon family={Ionicons} name={`${icon}-outline`} />} />
                    </Trigger>
                ))}
            </NativeTabs>
        </SafeEdges>
    );
}
