// One import for each icon, since Metro would bundle the whole set from the package’s index.
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Blend from 'lucide-react-native/icons/blend';
import BookOpen from 'lucide-react-native/icons/book-open';
import BookOpenText from 'lucide-react-native/icons/book-open-text';
import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Compass from 'lucide-react-native/icons/compass';
import Equal from 'lucide-react-native/icons/equal';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Globe from 'lucide-react-native/icons/globe';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import History from 'lucide-react-native/icons/history';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Info from 'lucide-react-native/icons/info';
import LibraryBig from 'lucide-react-native/icons/library-big';
import Link from 'lucide-react-native/icons/link';
import MapPin from 'lucide-react-native/icons/map-pin';
import MessageSquareQuote from 'lucide-react-native/icons/message-square-quote';
import Network from 'lucide-react-native/icons/network';
import Quote from 'lucide-react-native/icons/quote';
import Search from 'lucide-react-native/icons/search';
import Settings from 'lucide-react-native/icons/settings';
import Share from 'lucide-react-native/icons/share';
import Shuffle from 'lucide-react-native/icons/shuffle';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Star from 'lucide-react-native/icons/star';
import Table2 from 'lucide-react-native/icons/table-2';
import Trash2 from 'lucide-react-native/icons/trash-2';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Volume2 from 'lucide-react-native/icons/volume-2';
import Waypoints from 'lucide-react-native/icons/waypoints';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import X from 'lucide-react-native/icons/x';

export const ICONS = {
  anagrams: Shuffle,
  analogies: Waypoints,
  antonyms: ArrowLeftRight,
  back: ChevronLeft,
  book: BookOpen,
  check: Check,
  close: X,
  collapse: ChevronUp,
  conjugation: Table2,
  controls: SlidersHorizontal,
  cooccurrences: Blend,
  definitions: BookOpenText,
  delete: Trash2,
  discoveries: Compass,
  encyclopedia: Globe,
  etymology: Hourglass,
  expand: ChevronDown,
  expressions: MessageSquareQuote,
  external: ExternalLink,
  family: Network,
  guides: LibraryBig,
  history: History,
  info: Info,
  link: Link,
  map: MapPin,
  next: ChevronRight,
  offline: WifiOff,
  quotations: Quote,
  search: Search,
  settings: Settings,
  share: Share,
  speak: Volume2,
  star: Star,
  storage: HardDrive,
  synonyms: Equal,
  warning: TriangleAlert,
};

export type IconName = keyof typeof ICONS;
