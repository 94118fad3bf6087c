import { useState } from "react";
import { Text, TextInput } from "react-native";
import { useStore } from "zustand";
import { SIGN_IN_CODE } from "../services/standInPurchases";
import DevButton from "./DevButton";
import DevDialog from "./DevDialog";
import styles from "./devStyles";

function SignInForm({ onFinish }) {
  const [code, setCode] = useState("");
  const [isCodeRejected, setIsCodeRejected] = useState(false);

  function submitCode() {
    if (code.trim() === SIGN_IN_CODE) onFinish(true);
    else setIsCodeRejected(true);
  }

  return (
    <DevDialog
      title="Sign in to the stand-in store"
      closeLabel="Cancel"
      onClose={() => onFinish(false)}
    >
      <Text style={styles.text}>
        A real store would send a code by e-mail. Here it is always{" "}
        {SIGN_IN_CODE}.
      </Text>
      <Text style={styles.groupTitle}>E-mail code</Text>
      <TextInput
        autoFocus
        aria-label="E-mail code"
        inputMode="numeric"
        value={code}
        onChangeText={setCode}
        onSubmitEditing={submitCode}
        style={styles.input}
      />
      {isCodeRejected && (
        <Text role="alert" style={styles.error}>
          That code is wrong.
        </Text>
      )}
      <DevButton label="Confirm" isHighlighted onPress={submitCode} />
    </DevDialog>
  );
}

/** Stands in for the sign-in sheet that a store shows during Restore Purchases. */
export default function StoreSignInDialog({ standInStore }) {
  const finishSignIn = useStore(standInStore, (state) => state.finishSignIn);
  return finishSignIn && <SignInForm onFinish={finishSignIn} />;
}
