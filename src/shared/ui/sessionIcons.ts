import type { LucideIcon } from 'lucide-react-native';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Footprints from 'lucide-react-native/icons/footprints';
import PersonStanding from 'lucide-react-native/icons/person-standing';
import Route from 'lucide-react-native/icons/route';
import Swords from 'lucide-react-native/icons/swords';
import Target from 'lucide-react-native/icons/target';

import type { SessionType } from '@/shared/domain/session.types';

export const SESSION_ICONS: Record<SessionType, LucideIcon> = {
  kyorugi: Swords,
  poomsae: PersonStanding,
  kibon: Target,
  strength: Dumbbell,
  run_outdoor: Route,
  run_treadmill: Footprints,
};
