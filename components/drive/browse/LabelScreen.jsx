import {useTranslation} from 'react-i18next';
import {EmptyState} from '@/components/ui';
import {useDriveSearch} from '@/hooks/drive/useDrive';
import {useLabels} from '@/hooks/labels/useLabels';
import Browser from './Browser';

export default function LabelScreen({labelId, ...list}) {
    const {t} = useTranslation('drive');
    const label = useLabels('drive').find(({id}) => id === labelId);
    const empty = <EmptyState icon="pricetag-outline" title={t('empty.label')} message={t('empty.labelMessage')} />;
    return <Browser {...list} title={label?.name} back="/drive" query={useDriveSearch({labelId})} empty={empty} />;
}
