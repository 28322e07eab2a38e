export {default} from '@/components/settings/TwoStepScreen';
