import { messageOf } from '@rtd/core/base/errors';
import { tidyAddress } from '@rtd/core/links/address';
import { upperFirst } from 'es-toolkit';
import { useState } from 'react';
import { useUnsent } from '../state/shared';
import { Button } from '../ui/Button';
import { Row } from '../ui/stacks';
import { TextField } from '../ui/TextField';
import type { Sought } from './sought';

export function AddressForm({ sought }: { sought: Sought }) {
  const { noun } = sought;
  const usual = sought.wanted.wifi!.usualAddress;
  const [typed, setTyped] = useUnsent(`${noun}Address`, usual.host);
  const [error, setError] = useState<string>();

  function connect() {
    try {
      const address = tidyAddress(typed, usual);
      sought.connect({ link: 'wifi', address, name: address });
      setError(undefined);
    } catch (failure) {
      setError(messageOf(failure));
    }
  }

  return (
    <Row align="flex-start">
      <TextField
        label={`${upperFirst(noun)}’s address`}
        help={`On its own network, a ${noun}’s address is usually ${usual.host}.`}
        hideLabel
        fill
        value={typed}
        error={error}
        autoCapitalize="none"
        inputMode="url"
        onChange={setTyped}
        onSubmitEditing={connect}
      />
      <Button label="Connect" aria-label="Connect to this address" onPress={connect} />
    </Row>
  );
}
