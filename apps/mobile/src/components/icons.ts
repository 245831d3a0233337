// One import for each icon, since Metro would bundle the whole set from the package’s index.
import ArrowDownAZ from 'lucide-react-native/icons/arrow-down-a-z';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Blend from 'lucide-react-native/icons/blend';
import BookOpen from 'lucide-react-native/icons/book-open';
import BookOpenText from 'lucide-react-native/icons/book-open-text';
import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Compass from 'lucide-react-native/icons/compass';
import Dices from 'lucide-react-native/icons/dices';
import Equal from 'lucide-react-native/icons/equal';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Feather from 'lucide-react-native/icons/feather';
import FileText from 'lucide-react-native/icons/file-text';
import Globe from 'lucide-react-native/icons/globe';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import History from 'lucide-react-native/icons/history';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Info from 'lucide-react-native/icons/info';
import LibraryBig from 'lucide-react-native/icons/library-big';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import Link from 'lucide-react-native/icons/link';
import LogIn from 'lucide-react-native/icons/log-in';
import LogOut from 'lucide-react-native/icons/log-out';
import Mail from 'lucide-react-native/icons/mail';
import MapPin from 'lucide-react-native/icons/map-pin';
import MessageCircleQuestionMark from 'lucide-react-native/icons/message-circle-question-mark';
import MessageSquareQuote from 'lucide-react-native/icons/message-square-quote';
import Network from 'lucide-react-native/icons/network';
import Pilcrow from 'lucide-react-native/icons/pilcrow';
import Puzzle from 'lucide-react-native/icons/puzzle';
import Quote from 'lucide-react-native/icons/quote';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Replace from 'lucide-react-native/icons/replace';
import Scale from 'lucide-react-native/icons/scale';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import Search from 'lucide-react-native/icons/search';
import Settings from 'lucide-react-native/icons/settings';
import Share from 'lucide-react-native/icons/share';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Shuffle from 'lucide-react-native/icons/shuffle';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import SpellCheck from 'lucide-react-native/icons/spell-check';
import Star from 'lucide-react-native/icons/star';
import Sun from 'lucide-react-native/icons/sun';
import Table2 from 'lucide-react-native/icons/table-2';
import Trash2 from 'lucide-react-native/icons/trash-2';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Trophy from 'lucide-react-native/icons/trophy';
import Type from 'lucide-react-native/icons/type';
import Undo2 from 'lucide-react-native/icons/undo-2';
import Volume2 from 'lucide-react-native/icons/volume-2';
import Waypoints from 'lucide-react-native/icons/waypoints';
import WholeWord from 'lucide-react-native/icons/whole-word';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import Workflow from 'lucide-react-native/icons/workflow';
import X from 'lucide-react-native/icons/x';

export const ICONS = {
  anagrams: Shuffle,
  analogies: Waypoints,
  antonyms: ArrowLeftRight,
  back: ChevronLeft,
  book: BookOpen,
  check: Check,
  close: X,
  cloudAlert: CloudAlert,
  cloudCheck: CloudCheck,
  cloudOff: CloudOff,
  collapse: ChevronUp,
  conjugation: Table2,
  controls: SlidersHorizontal,
  cooccurrences: Blend,
  definitions: BookOpenText,
  delete: Trash2,
  discoveries: Compass,
  document: FileText,
  encyclopedia: Globe,
  etymology: Hourglass,
  expand: ChevronDown,
  expressions: MessageSquareQuote,
  external: ExternalLink,
  family: Network,
  grammar: Puzzle,
  guides: LibraryBig,
  hint: Lightbulb,
  history: History,
  index: ArrowDownAZ,
  info: Info,
  letter: Mail,
  link: Link,
  mail: Mail,
  map: MapPin,
  next: ChevronRight,
  offline: WifiOff,
  play: Dices,
  privacy: ShieldCheck,
  punctuation: Pilcrow,
  question: MessageCircleQuestionMark,
  quotations: Quote,
  reform: Replace,
  rule: Scale,
  scroll: ScrollText,
  search: Search,
  settings: Settings,
  share: Share,
  signIn: LogIn,
  signOut: LogOut,
  speak: Volume2,
  spelling: SpellCheck,
  star: Star,
  storage: HardDrive,
  style: Feather,
  sun: Sun,
  sync: RefreshCw,
  synonyms: Equal,
  syntax: Workflow,
  trophy: Trophy,
  typography: Type,
  undo: Undo2,
  vocabulary: WholeWord,
  warning: TriangleAlert,
};

export type IconName = keyof typeof ICONS;
