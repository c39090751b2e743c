import ArrowLeftIcon from 'lucide-react-native/icons/arrow-left';
import ArrowUpLeftIcon from 'lucide-react-native/icons/arrow-up-left';
import BusIcon from 'lucide-react-native/icons/bus';
import CheckIcon from 'lucide-react-native/icons/check';
import ChevronRightIcon from 'lucide-react-native/icons/chevron-right';
import CircleIcon from 'lucide-react-native/icons/circle';
import CircleAlertIcon from 'lucide-react-native/icons/circle-alert';
import CircleCheckIcon from 'lucide-react-native/icons/circle-check';
import ClipboardPasteIcon from 'lucide-react-native/icons/clipboard-paste';
import ClockIcon from 'lucide-react-native/icons/clock';
import CloudAlertIcon from 'lucide-react-native/icons/cloud-alert';
import CopyIcon from 'lucide-react-native/icons/copy';
import CreditCardIcon from 'lucide-react-native/icons/credit-card';
import CrosshairIcon from 'lucide-react-native/icons/crosshair';
import DownloadIcon from 'lucide-react-native/icons/download';
import ExternalLinkIcon from 'lucide-react-native/icons/external-link';
import EyeIcon from 'lucide-react-native/icons/eye';
import EyeOffIcon from 'lucide-react-native/icons/eye-off';
import HistoryIcon from 'lucide-react-native/icons/history';
import HouseIcon from 'lucide-react-native/icons/house';
import InfoIcon from 'lucide-react-native/icons/info';
import LandPlotIcon from 'lucide-react-native/icons/land-plot';
import LandmarkIcon from 'lucide-react-native/icons/landmark';
import LocateFixedIcon from 'lucide-react-native/icons/locate-fixed';
import LocateOffIcon from 'lucide-react-native/icons/locate-off';
import LockIcon from 'lucide-react-native/icons/lock';
import LogOutIcon from 'lucide-react-native/icons/log-out';
import MapIcon from 'lucide-react-native/icons/map';
import MapPinIcon from 'lucide-react-native/icons/map-pin';
import MapPinHouseIcon from 'lucide-react-native/icons/map-pin-house';
import MapPinOffIcon from 'lucide-react-native/icons/map-pin-off';
import NavigationIcon from 'lucide-react-native/icons/navigation';
import PencilIcon from 'lucide-react-native/icons/pencil';
import PlusIcon from 'lucide-react-native/icons/plus';
import QrCodeIcon from 'lucide-react-native/icons/qr-code';
import RouteOffIcon from 'lucide-react-native/icons/route-off';
import RulerIcon from 'lucide-react-native/icons/ruler';
import SearchIcon from 'lucide-react-native/icons/search';
import SettingsIcon from 'lucide-react-native/icons/settings';
import Share2Icon from 'lucide-react-native/icons/share-2';
import StoreIcon from 'lucide-react-native/icons/store';
import Trash2Icon from 'lucide-react-native/icons/trash-2';
import TriangleAlertIcon from 'lucide-react-native/icons/triangle-alert';
import UserRoundIcon from 'lucide-react-native/icons/user-round';
import WavesIcon from 'lucide-react-native/icons/waves';
import WifiOffIcon from 'lucide-react-native/icons/wifi-off';
import XIcon from 'lucide-react-native/icons/x';

export const ICONS = {
  arrowLeft: ArrowLeftIcon,
  arrowUpLeft: ArrowUpLeftIcon,
  bus: BusIcon,
  check: CheckIcon,
  chevronRight: ChevronRightIcon,
  circle: CircleIcon,
  circleAlert: CircleAlertIcon,
  circleCheck: CircleCheckIcon,
  clipboardPaste: ClipboardPasteIcon,
  clock: ClockIcon,
  cloudAlert: CloudAlertIcon,
  copy: CopyIcon,
  creditCard: CreditCardIcon,
  crosshair: CrosshairIcon,
  download: DownloadIcon,
  externalLink: ExternalLinkIcon,
  eye: EyeIcon,
  eyeOff: EyeOffIcon,
  history: HistoryIcon,
  house: HouseIcon,
  info: InfoIcon,
  landPlot: LandPlotIcon,
  landmark: LandmarkIcon,
  locateFixed: LocateFixedIcon,
  locateOff: LocateOffIcon,
  lock: LockIcon,
  logOut: LogOutIcon,
  map: MapIcon,
  mapPin: MapPinIcon,
  mapPinHouse: MapPinHouseIcon,
  mapPinOff: MapPinOffIcon,
  navigation: NavigationIcon,
  pencil: PencilIcon,
  plus: PlusIcon,
  qrCode: QrCodeIcon,
  routeOff: RouteOffIcon,
  ruler: RulerIcon,
  search: SearchIcon,
  settings: SettingsIcon,
  share: Share2Icon,
  store: StoreIcon,
  trash: Trash2Icon,
  triangleAlert: TriangleAlertIcon,
  userRound: UserRoundIcon,
  waves: WavesIcon,
  wifiOff: WifiOffIcon,
  x: XIcon,
};

export type IconName = keyof typeof ICONS;
