import i18next from 'i18next';
import {pickFromDrive} from '@/components/drive';
import {confirm, goBack, pickFiles, pickPhotos, present, showActions} from '@/components/ui';
import {hasContent} from '@/helpers/compose/autosave';
import {discardDraft} from '@/helpers/compose/drafts';
import {draftRecord} from '@/helpers/compose/localDrafts';
import SendLaterDialog from './SendLaterDialog';

const t = (key) => i18next.t(key, {ns: 'compose'});

export function showAttachMenu({account, form, attach}) {
    showActions({
        title: t('attach.title'),
        actions: [
            {
                icon: 'document-outline',
                label: t('attach.files'),
                onPress: async () => attach(await pickFiles({multiple: true})),
            },
            {
                icon: 'image-outline',
                label: t('attach.photos'),
                onPress: async () => attach(await pickPhotos({multiple: true})),
            },
            {
                icon: 'folder-outline',
                label: t('attach.drive'),
                onPress: async () => attach(await pickFromDrive(account)),
            },
            {icon: 'key-outline', label: t('myKey'), onPress: () => form.setValue('attachKey', true)},
        ],
    });
}

export function showMoreMenu({account, form, autosave, blocked, send}) {
    async function sendLater() {
        const sendAt = (await form.trigger(undefined, {shouldFocus: true})) && (await present(SendLaterDialog));
        if (sendAt) await send(sendAt);
    }

    async function discard() {
        const question = {
            title: t('discardTitle'),
            message: t('discardMessage'),
            confirmLabel: t('discard'),
            destructive: true,
        };
        if (hasContent(form.getValues()) && !(await confirm(question))) return;
        await autosave.end(() => {
            const record = draftRecord(account, form.getValues('id'));
            return record && discardDraft(account, record.place.id);
        });
        goBack();
    }

    showActions({
        title: t('more'),
        actions: [
            {icon: 'time-outline', label: t('later.title'), disabled: blocked, onPress: sendLater},
            {icon: 'save-outline', label: t('saveDraft'), onPress: autosave.save},
            {icon: 'trash-outline', label: t('discardDraft'), destructive: true, onPress: discard},
        ],
    });
}
