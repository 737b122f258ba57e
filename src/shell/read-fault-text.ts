import type { ReadFault } from '@/storage';

const MESSAGE_BY_FAULT_TYPE: Record<ReadFault['type'], string> = {
  corrupt: 'The saved copy is damaged. It has been set aside, not deleted.',
  newerVersion: 'A newer Evenbench saved this. Update the app to get it back.',
  readFailed: 'The phone’s storage didn’t answer. Nothing has been changed.',
};

export function describeReadFault(fault: ReadFault): { title: string; message: string } {
  return { title: `Couldn’t open ${fault.label}`, message: MESSAGE_BY_FAULT_TYPE[fault.type] };
}
