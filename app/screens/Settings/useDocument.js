import { useEffect, useState } from "react";
import { useServices } from "../../context/AppContext";
import { parseDocument } from "../../utils/parseDocument";

/** Reads and parses a bundled document. Returns `{}` while loading, then `{ content }` or `{ error }`. */
export default function useDocument(asset) {
  const { system } = useServices();
  const [result, setResult] = useState({});

  useEffect(() => {
    system.readTextAsset(asset).then(
      (text) => setResult({ content: parseDocument(text) }),
      (error) => setResult({ error }),
    );
  }, [asset, system]);

  return result;
}
