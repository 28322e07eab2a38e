import {getDocumentAsync} from 'expo-document-picker';
import {launchImageLibraryAsync} from 'expo-image-picker';
import {fileFrom} from './files';
import {inSystemSheet} from './systemSheet';

// In a browser the pickers hand over the File itself.
const toFiles = ({assets}) =>
    (assets ?? []).map(({file, uri, name, fileName, mimeType}) =>
        fileFrom(file ?? {uri, name: name ?? fileName, mime: mimeType}),
    );

export async function chooseFiles({multiple = false, types = '*/*'} = {}) {
    return toFiles(await inSystemSheet(() => getDocumentAsync({multiple, type: types, base64: false})));
}

export async function choosePhotos({multiple = false} = {}) {
    const options = {
        mediaTypes: 'images',
        allowsMultipleSelection: multiple,
        // JPEG, since few recipients can open an iPhone's HEIC.
        preferredAssetRepresentationMode: 'compatible',
    };
    return toFiles(await inSystemSheet(() => launchImageLibraryAsync(options)));
}
