from django.db import connection

DETAILS = {
    "label": "Zawadi's gate",
    "description": "Behind the mango tree",
    "contactName": "Baraka",
}


def delete_account(client):
    response = client.post("/account/deletion")
    assert response.status_code == 204


def find_tables_containing(*texts):
    """Return the tables in which any row contains any of `texts`, ignoring case."""
    patterns = [f"%{text}%" for text in texts]
    tables = []
    with connection.cursor() as cursor:
        for table in connection.introspection.table_names():
            query = f'SELECT FROM "{table}" AS entry WHERE to_jsonb(entry)::text ILIKE ANY(%s)'
            cursor.execute(query, [patterns])
            if cursor.rowcount:
                tables.append(table)
    return tables
