import MetadataPanel from "../../../components/panels/MetadataPanel";

export default function BatchMetadataPanel({ edit }) {
  return <MetadataPanel edit={edit} describesPhoto={false} />;
}
