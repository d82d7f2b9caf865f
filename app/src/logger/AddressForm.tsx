import { messageOf } from '@rtd/core/base/errors';
import { tidyAddress, USUAL_ADDRESS } from '@rtd/core/logger/address';
import { useState } from 'react';
import { useCockpit } from '../state/contexts';
import { useUnsent } from '../state/shared';
import { Button } from '../ui/Button';
import { Row } from '../ui/stacks';
import { TextField } from '../ui/TextField';

export function AddressForm() {
  const { connection } = useCockpit();
  const [typed, setTyped] = useUnsent('loggerAddress', USUAL_ADDRESS);
  const [error, setError] = useState<string>();

  function connect() {
    try {
      const address = tidyAddress(typed);
      connection.connect({ link: 'wifi', address, name: address });
      setError(undefined);
    } catch (failure) {
      setError(messageOf(failure));
    }
  }

  return (
    <Row align="flex-start">
      <TextField
        label="Logger’s address"
        help={`On its own network, a logger’s address is ${USUAL_ADDRESS}.`}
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
