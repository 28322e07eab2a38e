import {useTranslation} from 'react-i18next';
import {allows, RIGHTS} from '@/common/workspaces/rights';
import {ListRow, Select} from '@/components/ui';
import {updateMember} from '@/helpers/workspaces/actions';
import {inheritedRight} from '@/helpers/workspaces/members';
import {useAccount} from '@/hooks/useAccount';

/** One member's right on one resource. What a folder above it grants cannot be taken away here, only raised. */
export default function RightRow({member, resource, resources, label, hint, icon}) {
    const {t} = useTranslation('workspaces');
    const account = useAccount();
    if (member.role === 'admin') return <ListRow icon={icon} title={label} subtitle={hint} value={t('roles.admin')} />;

    const inherited = inheritedRight(member, resource, resources);
    const stronger = RIGHTS.filter((right) => !allows(inherited, right));
    const options = [
        {value: null, label: inherited ? t('inherited', {right: t(`rights.${inherited}`)}) : t('rights.none')},
        ...stronger.map((right) => ({value: right, label: t(`rights.${right}`), hint: t(`rightHints.${right}`)})),
    ];

    return (
        <Select
            row
            icon={icon}
            label={label}
            hint={hint}
            options={options}
            value={stronger.find((right) => right === member.rights[resource.id]) ?? null}
            onChange={(right) => updateMember(account, member, {rights: {[resource.id]: right}})}
        />
    );
}
