import Activity from 'lucide-react-native/icons/activity';
import List from 'lucide-react-native/icons/list';
import Sun from 'lucide-react-native/icons/sun';
import Users from 'lucide-react-native/icons/users';
import Zap from 'lucide-react-native/icons/zap';

/** `sf` and `md` name the system icons of the native tab bars. */
export const TABS = [
  { route: 'index', label: 'common.tabs.today', icon: Sun, sf: 'sun.max', md: 'sunny' },
  {
    route: 'status',
    label: 'common.tabs.status',
    icon: Activity,
    sf: 'waveform.path.ecg',
    md: 'vital_signs',
  },
  { route: 'test', label: 'common.tabs.test', icon: Zap, sf: 'bolt', md: 'bolt' },
  { route: 'history', label: 'common.tabs.history', icon: List, sf: 'list.bullet', md: 'list' },
  { route: 'club', label: 'common.tabs.club', icon: Users, sf: 'person.2', md: 'group' },
] as const;
