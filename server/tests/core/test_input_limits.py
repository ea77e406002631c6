from staytale.openapi import build_document

BOUNDED_FORMATS = {"uuid", "date", "date-time"}


def has_limit(schema):
    match schema.get("type"):
        case "string":
            has_choices = "enum" in schema or "const" in schema
            return has_choices or "maxLength" in schema or schema.get("format") in BOUNDED_FORMATS
        case "integer" | "number":
            return "minimum" in schema and "maximum" in schema
        case "array":
            return "maxItems" in schema
    return True


def list_unlimited_paths(node, components, path):
    """Walk every schema that is reachable from `node`."""
    if isinstance(node, list):
        node = dict(enumerate(node))
    if not isinstance(node, dict):
        return []
    if "$ref" in node:
        name = node["$ref"].split("/")[-1]
        return list_unlimited_paths(components[name], components, name)
    return ([] if has_limit(node) else [path]) + [
        unlimited_path
        for key, child in node.items()
        for unlimited_path in list_unlimited_paths(child, components, f"{path}.{key}")
    ]


def test_every_input_string_number_and_list_has_a_limit():
    document = build_document()
    inputs = {name: event["payload"] for name, event in document["x-socket-events"].items()}
    for operations in document["paths"].values():
        for operation in operations.values():
            query = [item for item in operation["parameters"] if item["in"] == "query"]
            inputs[operation["operationId"]] = [operation.get("requestBody"), query]

    assert list_unlimited_paths(inputs, document["components"]["schemas"], "") == []
