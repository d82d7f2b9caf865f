import { useNavigation, useRoute } from '@react-navigation/native';
import { ADDRESS_PARTS, type Address } from '@rtd/core/workbook/address';
import { pick } from 'es-toolkit';
import type { Whereabouts } from '../workbook/useSheets';

/** Keeps a workbook's address in the parameters of the screen that it is on. */
export function useWhereabouts(): Whereabouts {
  const { params = {} } = useRoute();
  const navigation = useNavigation();
  return {
    address: pick(params as Address, ADDRESS_PARTS),
    change: (parts) => navigation.setParams(parts as never),
  };
}
