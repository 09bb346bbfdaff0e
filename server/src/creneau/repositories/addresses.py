from collections.abc import Iterable, Iterator
from typing import cast

import psycopg
from sqlalchemy import Connection, delete, func, select, text
from sqlalchemy.ext.asyncio import AsyncConnection

from creneau.address_records import AddressRecord
from creneau.models.address import Address

# Decoding this many streets blocks the event loop for about 2 ms.
_STREETS_PER_FETCH = 100


def replace_addresses(connection: Connection, addresses: Iterable[AddressRecord]) -> None:
    # This mode makes a second import wait its turn. Like DELETE, and unlike TRUNCATE, it lets
    # workers read the previous addresses until the commit.
    connection.execute(text(f"LOCK TABLE {Address.__tablename__} IN EXCLUSIVE MODE"))
    connection.execute(delete(Address))

    # SQLAlchemy has no COPY, which is several times as fast as INSERT.
    driver_connection = cast(psycopg.Connection, connection.connection.driver_connection)
    statement = f"COPY {Address.__tablename__} ({', '.join(AddressRecord._fields)}) FROM STDIN"
    with driver_connection.cursor() as cursor, cursor.copy(statement) as copy:
        for address in addresses:
            copy.write_row(address)


async def get_import_version(connection: AsyncConnection) -> int | None:
    """Return a value that changes with each import, or None before the first."""
    return await connection.scalar(select(func.max(Address.id)))


async def fetch_addresses_by_street(connection: AsyncConnection) -> Iterator[list[AddressRecord]]:
    """Fetch every address. The iterator needs no connection and builds the records lazily."""
    columns = (Address.number, Address.suffix, Address.postcode, Address.lat, Address.lng)
    statement = select(Address.street_name, Address.city, *map(func.array_agg, columns)).group_by(
        Address.street_name, Address.city
    )
    result = await connection.stream(statement.execution_options(yield_per=_STREETS_PER_FETCH))
    rows = [row async for row in result]
    return (
        [
            AddressRecord(number, suffix, street_name, postcode, city, lat, lng)
            for number, suffix, postcode, lat, lng in zip(*arrays, strict=True)
        ]
        for street_name, city, *arrays in rows
    )
