import type { LucideIcon } from "lucide-react-native"
import type { ReactElement } from "react"
import {
  CalendarIcon,
  NewspaperIcon,
  SearchIcon,
  UserIcon,
} from "@/components/base/icons"
import { AddAddressScreen } from "@/screens/AddAddressScreen"
import { AddressLinkScreen } from "@/screens/AddressLinkScreen"
import { ChangePasswordScreen } from "@/screens/ChangePasswordScreen"
import { ChangePlaceScreen } from "@/screens/ChangePlaceScreen"
import { CheckMailScreen } from "@/screens/CheckMailScreen"
import { ConfirmLinkScreen } from "@/screens/ConfirmLinkScreen"
import { ContactNoteScreen } from "@/screens/ContactNoteScreen"
import { EditProfileScreen } from "@/screens/EditProfileScreen"
import { FeedScreen } from "@/screens/FeedScreen"
import { ForgotPasswordScreen } from "@/screens/ForgotPasswordScreen"
import { GroupsScreen } from "@/screens/GroupsScreen"
import { IntroduceScreen } from "@/screens/IntroduceScreen"
import { InvitationLinkScreen } from "@/screens/InvitationLinkScreen"
import { MeetingScreen } from "@/screens/MeetingScreen"
import { MeetingsScreen } from "@/screens/MeetingsScreen"
import { MyNotesScreen } from "@/screens/MyNotesScreen"
import { MyQueriesScreen } from "@/screens/MyQueriesScreen"
import { NewQueryScreen } from "@/screens/NewQueryScreen"
import { ProfileScreen } from "@/screens/ProfileScreen"
import { ProfileSetupScreen } from "@/screens/ProfileSetupScreen"
import { ProposeTimesScreen } from "@/screens/ProposeTimesScreen"
import { QueryScreen } from "@/screens/QueryScreen"
import { RequestMeetingScreen } from "@/screens/RequestMeetingScreen"
import { SearchScreen } from "@/screens/SearchScreen"
import { SettingsScreen } from "@/screens/SettingsScreen"
import { SignInLinkScreen } from "@/screens/SignInLinkScreen"
import { SignInScreen } from "@/screens/SignInScreen"
import { SignUpScreen } from "@/screens/SignUpScreen"
import { ThankContactScreen } from "@/screens/ThankContactScreen"
import { ThankMemberScreen } from "@/screens/ThankMemberScreen"
import { UnsubscribeScreen } from "@/screens/UnsubscribeScreen"
import { UserScreen } from "@/screens/UserScreen"

export type AuthStage = "signedOut" | "setup" | "member"

export type ScreenEntry = {
  component(props: never): ReactElement
  /** Its address in a browser and in links. */
  path: string
}
type TabEntry = ScreenEntry & { icon: LucideIcon }
type StackEntry = ScreenEntry & { stage: AuthStage | "any" }

export const TAB_SCREENS = {
  Feed: { component: FeedScreen, path: "", icon: NewspaperIcon },
  Search: { component: SearchScreen, path: "search", icon: SearchIcon },
  Meetings: { component: MeetingsScreen, path: "meetings", icon: CalendarIcon },
  Profile: { component: ProfileScreen, path: "profile", icon: UserIcon },
} satisfies Record<string, TabEntry>

/** A stage opens on the first of its screens, and a member on the tabs. */
export const STACK_SCREENS = {
  SignIn: { component: SignInScreen, path: "welcome", stage: "signedOut" },
  SignUp: { component: SignUpScreen, path: "sign-up", stage: "signedOut" },
  ForgotPassword: {
    component: ForgotPasswordScreen,
    path: "forgot-password",
    stage: "signedOut",
  },
  ProfileSetup: {
    component: ProfileSetupScreen,
    path: "setup",
    stage: "setup",
  },
  User: { component: UserScreen, path: "users/:id", stage: "member" },
  EditProfile: {
    component: EditProfileScreen,
    path: "profile/edit",
    stage: "member",
  },
  Groups: { component: GroupsScreen, path: "groups", stage: "member" },
  AddAddress: {
    component: AddAddressScreen,
    path: "groups/add-address",
    stage: "member",
  },
  AddressLink: {
    component: AddressLinkScreen,
    path: "address",
    stage: "member",
  },
  InvitationLink: {
    component: InvitationLinkScreen,
    path: "invitation",
    stage: "member",
  },
  RequestMeeting: {
    component: RequestMeetingScreen,
    path: "users/:userId/request",
    stage: "member",
  },
  Meeting: { component: MeetingScreen, path: "meetings/:id", stage: "member" },
  ProposeTimes: {
    component: ProposeTimesScreen,
    path: "meetings/:id/times",
    stage: "member",
  },
  ChangePlace: {
    component: ChangePlaceScreen,
    path: "meetings/:id/place",
    stage: "member",
  },
  ThankMember: {
    component: ThankMemberScreen,
    path: "users/:userId/thank",
    stage: "member",
  },
  ThankContact: {
    component: ThankContactScreen,
    path: "notes/contact",
    stage: "member",
  },
  ContactNote: {
    component: ContactNoteScreen,
    path: "notes/contact/write",
    stage: "member",
  },
  MyNotes: { component: MyNotesScreen, path: "notes", stage: "member" },
  MyQueries: { component: MyQueriesScreen, path: "queries", stage: "member" },
  NewQuery: { component: NewQueryScreen, path: "queries/new", stage: "member" },
  Query: { component: QueryScreen, path: "queries/:id", stage: "member" },
  Introduce: { component: IntroduceScreen, path: "introduce", stage: "member" },
  Settings: { component: SettingsScreen, path: "settings", stage: "member" },
  ChangePassword: {
    component: ChangePasswordScreen,
    path: "settings/password",
    stage: "member",
  },
  Unsubscribe: {
    component: UnsubscribeScreen,
    path: "unsubscribe",
    stage: "any",
  },
  CheckMail: { component: CheckMailScreen, path: "check-mail", stage: "any" },
  SignInLink: { component: SignInLinkScreen, path: "sign-in", stage: "any" },
  ConfirmLink: { component: ConfirmLinkScreen, path: "confirm", stage: "any" },
} satisfies Record<string, StackEntry>
