import {router} from 'expo-router';
import {useTranslation} from 'react-i18next';
import {name as nameSchema} from '@/common/schemas';
import {ListRow, present, prompt, Section, showActions} from '@/components/ui';
import {createSharedResource} from '@/helpers/workspaces/actions';
import {useAccount} from '@/hooks/useAccount';
import {ICON_OF_KIND} from './kinds';
import NewMailboxDialog from './NewMailboxDialog';

/** What a workspace owns. An admin adds to it, and goes on from here to say who may use each. */
export default function SharedSection({workspace: {id, role, resources}}) {
    const {t} = useTranslation('workspaces');
    const account = useAccount();
    const isAdmin = role === 'admin';
    const listedIds = new Set(resources.map((resource) => resource.id));
    const outermost = resources.filter(({parentId}) => !listedIds.has(parentId));
    const accessOf = (resource) => `/workspaces/${id}/shared/${resource.id}`;

    async function add(kind) {
        const create = async (fields) => router.push(accessOf(await createSharedResource(account, id, kind, fields)));
        if (kind === 'mailbox') return present(NewMailboxDialog, {...(await account.api.get('/service')), create});
        return prompt({
            title: t(`newShared.${kind}`),
            label: t('name'),
            confirmLabel: t('create'),
            schema: nameSchema,
            onSubmit: (name) => create({name}),
        });
    }
    const additions = Object.entries(ICON_OF_KIND).map(([kind, icon]) => ({
        icon,
        label: t(`kinds.${kind}`),
        onPress: () => add(kind),
    }));

    return (
        <Section
            title={t('shared')}
            footer={resources.length === 0 && (isAdmin ? t('nothingShared') : t('nothingSharedWithMe'))}
        >
            {outermost.map((resource) => (
                <ListRow
                    key={resource.id}
                    icon={ICON_OF_KIND[resource.kind]}
                    title={resource.name}
                    subtitle={t(`kinds.${resource.kind}`)}
                    lines={1}
                    {...(isAdmin ? {href: accessOf(resource)} : {value: t(`rights.${resource.right}`)})}
                />
            ))}
            {isAdmin && (
                <ListRow
                    adds
                    icon="add"
                    title={t('addShared')}
                    onPress={() => showActions({title: t('addShared'), actions: additions})}
                />
            )}
        </Section>
    );
}
