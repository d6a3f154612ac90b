import { createNativeStackNavigator } from "@react-navigation/native-stack"
import type { ReactElement } from "react"
import { AddAddressScreen } from "@/screens/AddAddressScreen"
import { AddressLinkScreen } from "@/screens/AddressLinkScreen"
import { ChangePasswordScreen } from "@/screens/ChangePasswordScreen"
import { ChangePlaceScreen } from "@/screens/ChangePlaceScreen"
import { CheckMailScreen } from "@/screens/CheckMailScreen"
import { ConfirmLinkScreen } from "@/screens/ConfirmLinkScreen"
import { ContactNoteScreen } from "@/screens/ContactNoteScreen"
import { EditProfileScreen } from "@/screens/EditProfileScreen"
import { ForgotPasswordScreen } from "@/screens/ForgotPasswordScreen"
import { GroupsScreen } from "@/screens/GroupsScreen"
import { IntroduceScreen } from "@/screens/IntroduceScreen"
import { InvitationLinkScreen } from "@/screens/InvitationLinkScreen"
import { MeetingScreen } from "@/screens/MeetingScreen"
import { MyNotesScreen } from "@/screens/MyNotesScreen"
import { MyQueriesScreen } from "@/screens/MyQueriesScreen"
import { NewQueryScreen } from "@/screens/NewQueryScreen"
import { ProfileSetupScreen } from "@/screens/ProfileSetupScreen"
import { ProposeTimesScreen } from "@/screens/ProposeTimesScreen"
import { QueryScreen } from "@/screens/QueryScreen"
import { RequestMeetingScreen } from "@/screens/RequestMeetingScreen"
import { SettingsScreen } from "@/screens/SettingsScreen"
import { SignInLinkScreen } from "@/screens/SignInLinkScreen"
import { SignInScreen } from "@/screens/SignInScreen"
import { SignUpScreen } from "@/screens/SignUpScreen"
import { ThankContactScreen } from "@/screens/ThankContactScreen"
import { ThankMemberScreen } from "@/screens/ThankMemberScreen"
import { UserScreen } from "@/screens/UserScreen"
import type { AuthStage } from "./linking"
import type { Routes } from "./routes"
import { ScreenFrame, STACK_OPTIONS } from "./ScreenFrame"
import { Tabs } from "./Tabs"

const Stack = createNativeStackNavigator<Routes>()

/** A tablet shows one centred column. */
const COLUMN = { width: "100%", maxWidth: 640, alignSelf: "center" } as const

/** Opening another person or meeting adds a screen; it does not reuse the top one. */
function byParams({ params }: { params?: object }): string {
  return JSON.stringify(params ?? {})
}

type RootStackProps = { stage: AuthStage }

export function RootStack({ stage }: RootStackProps): ReactElement {
  return (
    <Stack.Navigator
      screenOptions={{
        headerShown: false,
        contentStyle: COLUMN,
        ...STACK_OPTIONS,
      }}
      screenLayout={({ children }) => <ScreenFrame>{children}</ScreenFrame>}
    >
      {stage === "signedOut" && (
        <>
          <Stack.Screen name="SignIn" component={SignInScreen} />
          <Stack.Screen name="SignUp" component={SignUpScreen} />
          <Stack.Screen
            name="ForgotPassword"
            component={ForgotPasswordScreen}
          />
        </>
      )}
      {stage === "setup" && (
        <Stack.Screen name="ProfileSetup" component={ProfileSetupScreen} />
      )}
      {stage === "member" && (
        <>
          <Stack.Screen name="Tabs" component={Tabs} />
          <Stack.Screen name="User" component={UserScreen} getId={byParams} />
          <Stack.Screen name="EditProfile" component={EditProfileScreen} />
          <Stack.Screen name="Groups" component={GroupsScreen} />
          <Stack.Screen name="AddAddress" component={AddAddressScreen} />
          <Stack.Screen
            name="AddressLink"
            component={AddressLinkScreen}
            getId={byParams}
          />
          <Stack.Screen
            name="InvitationLink"
            component={InvitationLinkScreen}
            getId={byParams}
          />
          <Stack.Screen
            name="RequestMeeting"
            component={RequestMeetingScreen}
            getId={byParams}
          />
          <Stack.Screen
            name="Meeting"
            component={MeetingScreen}
            getId={byParams}
          />
          <Stack.Screen
            name="ProposeTimes"
            component={ProposeTimesScreen}
            getId={byParams}
          />
          <Stack.Screen
            name="ChangePlace"
            component={ChangePlaceScreen}
            getId={byParams}
          />
          <Stack.Screen
            name="ThankMember"
            component={ThankMemberScreen}
            getId={byParams}
          />
          <Stack.Screen name="ThankContact" component={ThankContactScreen} />
          <Stack.Screen
            name="ContactNote"
            component={ContactNoteScreen}
            getId={byParams}
          />
          <Stack.Screen
            name="MyNotes"
            component={MyNotesScreen}
            getId={byParams}
          />
          <Stack.Screen name="MyQueries" component={MyQueriesScreen} />
          <Stack.Screen name="NewQuery" component={NewQueryScreen} />
          <Stack.Screen name="Query" component={QueryScreen} getId={byParams} />
          <Stack.Screen
            name="Introduce"
            component={IntroduceScreen}
            getId={byParams}
          />
          <Stack.Screen name="Settings" component={SettingsScreen} />
          <Stack.Screen
            name="ChangePassword"
            component={ChangePasswordScreen}
          />
        </>
      )}
      <Stack.Screen name="CheckMail" component={CheckMailScreen} />
      <Stack.Screen
        name="SignInLink"
        component={SignInLinkScreen}
        getId={byParams}
      />
      <Stack.Screen
        name="ConfirmLink"
        component={ConfirmLinkScreen}
        getId={byParams}
      />
    </Stack.Navigator>
  )
}
