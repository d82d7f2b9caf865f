export { exportDevApp as default } from '@rtd/dev/front/expo';
