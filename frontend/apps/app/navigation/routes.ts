import type { NavigatorScreenParams, RouteProp } from "@react-navigation/native"
import type { Contact, MeetingMode } from "@skilled-people/shared"

export type TabRoutes = {
  Feed: undefined
  Search: undefined
  Meetings: { segment?: string } | undefined
  Profile: undefined
}

type MailLinkParams = { token?: string } | undefined

/** Params are plain strings, since a browser keeps them in the address. */
export type Routes = {
  SignIn: undefined
  SignUp: { email?: string } | undefined
  ForgotPassword: { email?: string } | undefined
  CheckMail: undefined
  SignInLink: MailLinkParams
  ConfirmLink: MailLinkParams
  AddressLink: MailLinkParams
  InvitationLink: MailLinkParams
  ProfileSetup: undefined
  Tabs: NavigatorScreenParams<TabRoutes> | undefined
  User: { id: string }
  EditProfile: undefined
  Groups: undefined
  AddAddress: { domain?: string } | undefined
  RequestMeeting: {
    userId: string
    offerId?: string
    mode?: MeetingMode
    topic?: string
  }
  Meeting: { id: string }
  ProposeTimes: { id: string }
  ChangePlace: { id: string }
  ThankMember: { userId: string; meetingId?: string }
  ThankContact: undefined
  ContactNote: Contact
  MyNotes: { box?: string } | undefined
  MyQueries: undefined
  NewQuery: undefined
  Query: { id: string }
  Introduce: { helperId?: string } | undefined
  Settings: undefined
  ChangePassword: undefined
}

export type RouteProps<Name extends keyof Routes> = {
  route: RouteProp<Routes, Name>
}

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation's way to type every `navigate`.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- As above.
    interface RootParamList extends Routes {}
  }
}
