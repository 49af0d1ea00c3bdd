// Each by its own path, because Metro would bundle the whole set.
export { default as BackIcon } from "lucide-react-native/icons/arrow-left";
export { default as CalendarIcon } from "lucide-react-native/icons/calendar";
export { default as HistoryIcon } from "lucide-react-native/icons/chart-column";
export { default as TickIcon } from "lucide-react-native/icons/check";
export { default as DownIcon } from "lucide-react-native/icons/chevron-down";
export { default as LeftIcon } from "lucide-react-native/icons/chevron-left";
export { default as RightIcon } from "lucide-react-native/icons/chevron-right";
export { default as UpIcon } from "lucide-react-native/icons/chevron-up";
export { default as LogIcon } from "lucide-react-native/icons/clipboard-check";
export { default as PointsIcon } from "lucide-react-native/icons/coins";
export { default as LockIcon } from "lucide-react-native/icons/lock";
export { default as EditIcon } from "lucide-react-native/icons/pencil";
export { default as TripIcon } from "lucide-react-native/icons/plane";
export { default as AddIcon } from "lucide-react-native/icons/plus";
export { default as SettingsIcon } from "lucide-react-native/icons/settings";
export { default as WarningIcon } from "lucide-react-native/icons/triangle-alert";
export { default as CloseIcon } from "lucide-react-native/icons/x";
