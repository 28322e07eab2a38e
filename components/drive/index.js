// What mail and the share sheet use of the drive.
export {openPgpFiles} from './actions/pgp';
export {pickFromDrive, saveToDrive} from './actions/picking';
