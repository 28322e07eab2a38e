export {default as LabelChips} from './LabelChips';
export {default as LabelEditor} from './LabelEditor';
export {default as LabelPicker} from './LabelPicker';
