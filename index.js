import '@/helpers/crypto/polyfills';
import '@/helpers/mail/backgroundCheck';
import '@/components/shell/entry/register';
