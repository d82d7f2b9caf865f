import { Notice } from '../ui/Notice';

export function NoLinkNotice({ noun }: { noun: string }) {
  return (
    <Notice
      title={`This browser cannot reach the ${noun}`}
      detail="Use the phone app, or Chrome or Edge for USB and Bluetooth LE. You can still import and analyse logs here."
    />
  );
}
