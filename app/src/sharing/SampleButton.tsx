import FlaskConical from 'lucide-react-native/icons/flask-conical';
import { useSessionRoutes } from '../sessions/useSession';
import { useCockpit } from '../state/contexts';
import { Button } from '../ui/Button';
import { useJob } from '../ui/useJob';

export function SampleButton() {
  const cockpit = useCockpit();
  const { openSession } = useSessionRoutes();
  const { progress, run } = useJob();

  async function open() {
    const { session } = await run(async (job) =>
      (await import('@rtd/core/sharing/sample/sample')).openSample(cockpit, job),
    );
    openSession(session.id);
  }
  return <Button label="Try a simulated sample" icon={FlaskConical} busy={progress !== null} onPress={open} />;
}
